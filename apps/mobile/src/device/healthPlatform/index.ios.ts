import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type {
    GlucoseContext,
    HealthSample,
    InstantRange,
} from '@medication-reminder/core';
import { TurboModuleRegistry } from 'react-native';
import { gather } from './gather';
import type { HealthPlatform } from './types';

const library = (): Promise<typeof HealthKit> =>
    import('@kingstinct/react-native-healthkit');

const QUANTITIES = [
    {
        id: 'HKQuantityTypeIdentifierBodyMass',
        asked: 'kg',
        type: 'weight',
        unit: 'kg',
        scale: 1,
    },
    {
        id: 'HKQuantityTypeIdentifierHeartRate',
        asked: 'count/min',
        type: 'hr',
        unit: 'bpm',
        scale: 1,
    },
    {
        id: 'HKQuantityTypeIdentifierBloodGlucose',
        asked: 'mg/dL',
        type: 'glucose',
        unit: 'mg/dL',
        scale: 1,
    },
    // HealthKit's percentages run from 0 to 1.
    {
        id: 'HKQuantityTypeIdentifierOxygenSaturation',
        asked: '%',
        type: 'spo2',
        unit: '%',
        scale: 100,
    },
] as const;
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
/** By `HKBloodGlucoseMealTime`. */
const GLUCOSE_CONTEXTS: Record<number, GlucoseContext> = {
    1: 'beforeMeal',
    2: 'postMeal',
};

/** A limit of 0 is no limit. */
const within = ({ from, to }: InstantRange): HealthKit.GenericQueryOptions => ({
    limit: 0,
    filter: { date: { startDate: from, endDate: to } },
});

async function readQuantity(
    { queryQuantitySamples }: typeof HealthKit,
    { id, asked, type, unit, scale }: (typeof QUANTITIES)[number],
    range: InstantRange,
): Promise<HealthSample[]> {
    const samples = await queryQuantitySamples(id, {
        ...within(range),
        unit: asked,
    });
    return samples.map(({ quantity, startDate, metadata }) => ({
        type,
        unit,
        v1: quantity * scale,
        at: startDate,
        timeZone: metadata.HKTimeZone,
        glucoseContext:
            GLUCOSE_CONTEXTS[Number(metadata.HKBloodGlucoseMealTime)],
    }));
}

async function readPressures(
    { queryCorrelationSamples }: typeof HealthKit,
    range: InstantRange,
): Promise<HealthSample[]> {
    const pairs = await queryCorrelationSamples(
        'HKCorrelationTypeIdentifierBloodPressure',
        within(range),
    );
    return pairs.flatMap(({ objects, startDate, metadata }) => {
        // The parts of a pair come in the person's preferred unit.
        const [v1, v2] = [SYSTOLIC, DIASTOLIC].map((id) =>
            objects.find(
                (part): part is HealthKit.QuantitySample =>
                    'quantityType' in part &&
                    part.quantityType === id &&
                    part.unit === 'mmHg',
            ),
        );
        if (!v1 || !v2) return [];
        return {
            type: 'bp',
            unit: 'mmHg',
            v1: v1.quantity,
            v2: v2.quantity,
            at: startDate,
            timeZone: metadata.HKTimeZone,
        };
    });
}

// HealthKit never tells whether reading was refused: it just finds nothing.
export const healthPlatform: HealthPlatform = {
    name: 'appleHealth',
    // Expo Go lacks the native half, without which the library throws as it loads.
    isAvailable: async () =>
        !!TurboModuleRegistry.get('NitroModules') &&
        (await library()).isHealthDataAvailable(),
    requestAccess: async () =>
        (await library()).requestAuthorization({
            toRead: [...QUANTITIES.map(({ id }) => id), SYSTOLIC, DIASTOLIC],
        }),
    async read(range) {
        const kit = await library();
        return gather([
            readPressures(kit, range),
            ...QUANTITIES.map((quantity) => readQuantity(kit, quantity, range)),
        ]);
    },
};
