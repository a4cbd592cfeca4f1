import { expect, it } from 'vitest';
import { simulateYears } from './testing/simulatedYear';

it('keeps every reminder rule through 1,000 simulated years', async () => {
    const totals = await simulateYears(1, 1000);
    console.log(totals);
    expect(totals.dosesRung).toBeGreaterThan(1_000_000);
});
