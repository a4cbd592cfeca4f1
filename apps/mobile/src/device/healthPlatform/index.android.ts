import type {
    GlucoseContext,
    HealthSample,
    InstantRange,
} from '@medication-reminder/core';
import { TurboModuleRegistry } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';
import { gather } from './gather';
import type { HealthPlatform } from './types';

const library = (): Promise<typeof HealthConnect> =>
    import('react-native-health-connect');

const TYPES = [
    'Weight',
    'BloodPressure',
    'HeartRate',
    'BloodGlucose',
    'OxygenSaturation',
] as const;
type RecordType = (typeof TYPES)[number];

/** By the library's `RelationToMeal`. */
const GLUCOSE_CONTEXTS: Record<number, GlucoseContext> = {
    2: 'fasting',
    3: 'beforeMeal',
    4: 'postMeal',
};

const SAMPLES_OF: {
    [Type in RecordType]: (
        record: HealthConnect.RecordResult<Type>,
    ) => HealthSample | HealthSample[];
} = {
    Weight: ({ time, weight }) => ({
        type: 'weight',
        unit: 'kg',
        v1: weight.inKilograms,
        at: new Date(time),
    }),
    BloodPressure: ({ time, systolic, diastolic }) => ({
        type: 'bp',
        unit: 'mmHg',
        v1: systolic.inMillimetersOfMercury,
        v2: diastolic.inMillimetersOfMercury,
        at: new Date(time),
    }),
    HeartRate: ({ samples }) =>
        samples.map(({ time, beatsPerMinute }) => ({
            type: 'hr',
            unit: 'bpm',
            v1: beatsPerMinute,
            at: new Date(time),
        })),
    BloodGlucose: ({ time, level, relationToMeal }) => ({
        type: 'glucose',
        unit: 'mg/dL',
        v1: level.inMilligramsPerDeciliter,
        at: new Date(time),
        glucoseContext: GLUCOSE_CONTEXTS[relationToMeal],
    }),
    OxygenSaturation: ({ time, percentage }) => ({
        type: 'spo2',
        unit: '%',
        v1: percentage,
        at: new Date(time),
    }),
};

async function connected(): Promise<typeof HealthConnect> {
    const healthConnect = await library();
    await healthConnect.initialize();
    return healthConnect;
}

function readable(
    granted: { accessType: string; recordType: string }[],
): RecordType[] {
    return TYPES.filter((type) =>
        granted.some(
            ({ accessType, recordType }) =>
                accessType === 'read' && recordType === type,
        ),
    );
}

async function readType<Type extends RecordType>(
    { readRecords }: typeof HealthConnect,
    type: Type,
    { from, to }: InstantRange,
): Promise<HealthSample[]> {
    const pages: HealthSample[][] = [];
    let pageToken: string | undefined;
    do {
        const page = await readRecords(type, {
            timeRangeFilter: {
                operator: 'between',
                startTime: from.toISOString(),
                endTime: to.toISOString(),
            },
            pageToken,
        });
        pages.push(page.records.flatMap((record) => SAMPLES_OF[type](record)));
        pageToken = page.pageToken;
    } while (pageToken);
    return pages.flat();
}

export const healthPlatform: HealthPlatform = {
    name: 'healthConnect',
    async isAvailable() {
        // Expo Go lacks the native half, without which the library throws as it loads.
        if (!TurboModuleRegistry.get('HealthConnect')) return false;
        const { getSdkStatus, SdkAvailabilityStatus } = await library();
        return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
    },
    async requestAccess() {
        const { requestPermission } = await connected();
        const granted = await requestPermission(
            TYPES.map((recordType) => ({ accessType: 'read', recordType })),
        );
        return readable(granted).length > 0;
    },
    async read(range) {
        const client = await connected();
        // Reading a type that is not allowed throws.
        const types = readable(await client.getGrantedPermissions());
        if (types.length === 0) return 'denied';
        return gather(types.map((type) => readType(client, type, range)));
    },
};
