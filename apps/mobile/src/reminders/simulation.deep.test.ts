import { expect, it } from 'vitest';
import { simulateYears } from './testing/simulatedYear';

// `SEEDS=251-500` runs a part, so that several processes can share the work.
const [first, last] = (process.env.SEEDS ?? '1-1000').split('-').map(Number);
const years = last - first + 1;

it(`keeps every reminder rule through ${years} simulated years`, async () => {
    const totals = await simulateYears(first, years);
    const { user, system } = process.cpuUsage();
    console.log({ ...totals, processorSeconds: (user + system) / 1e6 });
    expect(totals.dosesRung).toBeGreaterThan(300 * years);
});
