import { HOUR, MINUTE } from '@medication-reminder/core';
import { afterAll, beforeEach } from 'vitest';
import {
    startTestServer,
    succeeded,
    type Person,
} from '../../../../server/src/testing';
import { Device, NO_FAULTS, type Faults } from './device';

/** A time on 10 March 2027 in Taipei. */
export const at = (hour: number, minute = 0) =>
    new Date(
        Date.parse('2027-03-09T16:00:00Z') + hour * HOUR + minute * MINUTE,
    );

export const OFFLINE: Faults = { ...NO_FAULTS, network: async () => null };

export const DISK_FULL: Faults = {
    ...OFFLINE,
    async storage(operation, _key, run) {
        if (operation === 'setItem') throw new Error('The disk is full');
        return run();
    },
};

/** One server for a test file, and for each test a new patient at 08:00. */
export async function setUpHousehold() {
    const server = await startTestServer();
    let patient: Person;
    afterAll(() => server.close());
    beforeEach(async () => {
        server.clock.freeze(at(8));
        patient = await server.signUpPatient();
    });
    return {
        server,
        patient: () => patient,
        onServer: async (table: string) =>
            (await succeeded(patient.get(`/${table}?recordedOnly=true`))).items,
        /** A running app on a new device, which has not synced yet. */
        async newDevice() {
            const device = new Device(server, await patient.signIn());
            return { device, ...device.launch(patient.id) };
        },
    };
}
