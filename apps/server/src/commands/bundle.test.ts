import { expect, test } from 'vitest';
import { succeeded } from '../testing';
import { bundledCommand, serving } from '../testing/process';

const command = await bundledCommand();

test('the bundled server has the core’s rules, so it edits a plan and lists its doses', async () => {
    const server = await serving(command, { MODE: 'stand-in' });
    const patient = await server.signInAsSample();
    const { items } = await succeeded(patient.get('/med-plans'));
    const plan = items.find(({ times }) => times.length > 0);
    const edit = {
        ...plan,
        times: ['09:15'],
        updatedAt: new Date().toISOString(),
    };
    expect(
        await succeeded(patient.put(`/med-plans/${plan.id}`, edit)),
    ).toMatchObject({ times: ['09:15'] });
    expect((await succeeded(patient.get('/dose-events'))).items).not.toEqual(
        [],
    );
});
