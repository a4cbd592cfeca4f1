import { beforeEach, describe, expect, test, vi } from 'vitest';
import { healthPlatform as healthConnect } from './index.android';
import { healthPlatform as appleHealth } from './index.ios';

const { nativeModule, kit, connect } = vi.hoisted(() => ({
    nativeModule: vi.fn(),
    kit: {
        isHealthDataAvailable: vi.fn(),
        requestAuthorization: vi.fn(),
        queryQuantitySamples: vi.fn(),
        queryCorrelationSamples: vi.fn(),
    },
    connect: {
        SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
        getSdkStatus: vi.fn(),
        initialize: vi.fn(),
        requestPermission: vi.fn(),
        getGrantedPermissions: vi.fn(),
        readRecords: vi.fn(),
    },
}));
vi.mock('react-native', () => ({ TurboModuleRegistry: { get: nativeModule } }));
vi.mock('@kingstinct/react-native-healthkit', () => kit);
vi.mock('react-native-health-connect', () => connect);

const time = '2027-03-10T00:00:00.000Z';
const at = new Date(time);
const range = { from: new Date('2027-03-01'), to: new Date('2027-03-11') };

beforeEach(() => {
    vi.resetAllMocks();
    nativeModule.mockReturnValue({});
});

test('neither is available in a build without its native half', async () => {
    kit.isHealthDataAvailable.mockReturnValue(true);
    connect.getSdkStatus.mockResolvedValue(3);
    const both = async () => [
        await appleHealth.isAvailable(),
        await healthConnect.isAvailable(),
    ];
    expect(await both()).toEqual([true, true]);
    nativeModule.mockReturnValue(null);
    expect(await both()).toEqual([false, false]);
});

describe('HealthKit', () => {
    const HK = 'HKQuantityTypeIdentifier';
    const part = (name: string, quantity: number, unit = 'mmHg') => ({
        quantityType: HK + name,
        quantity,
        unit,
    });

    test('is unavailable on a device without health data', async () => {
        kit.isHealthDataAvailable.mockReturnValue(false);
        expect(await appleHealth.isAvailable()).toBe(false);
    });

    test('asks only to read, and takes a refusal as finding nothing', async () => {
        await appleHealth.requestAccess();
        const { toRead, toShare } = kit.requestAuthorization.mock.lastCall![0];
        expect([toRead.length, toShare]).toEqual([6, undefined]);
        kit.queryQuantitySamples.mockResolvedValue([]);
        kit.queryCorrelationSamples.mockResolvedValue([]);
        expect(await appleHealth.read(range)).toEqual([]);
    });

    test('gives the other types when one fails, and fails when all do', async () => {
        const refusal = new Error('Authorization not determined');
        kit.queryCorrelationSamples.mockRejectedValue(refusal);
        kit.queryQuantitySamples.mockRejectedValue(refusal);
        await expect(appleHealth.read(range)).rejects.toThrow();

        kit.queryQuantitySamples.mockResolvedValueOnce([
            { quantity: 65.5, metadata: {}, startDate: at },
        ]);
        expect(await appleHealth.read(range)).toMatchObject({
            some: [{ type: 'weight', v1: 65.5 }],
        });
    });

    test('reads the five types in named units', async () => {
        const held: Record<string, [number, object]> = {
            'BodyMass kg': [65.5, { HKTimeZone: 'Asia/Tokyo' }],
            'HeartRate count/min': [72, {}],
            'BloodGlucose mg/dL': [140, { HKBloodGlucoseMealTime: 2 }],
            'OxygenSaturation %': [0.97, {}],
        };
        kit.queryQuantitySamples.mockImplementation(
            async (id: string, { unit }) => {
                const [quantity, metadata] =
                    held[`${id.replace(HK, '')} ${unit}`]!;
                return [{ quantity, metadata, startDate: at }];
            },
        );
        kit.queryCorrelationSamples.mockResolvedValue(
            [
                [
                    part('BloodPressureDiastolic', 80),
                    part('BloodPressureSystolic', 120),
                ],
                [part('BloodPressureSystolic', 150)],
                [
                    part('BloodPressureSystolic', 163, 'cmAq'),
                    part('BloodPressureDiastolic', 109, 'cmAq'),
                ],
            ].map((objects) => ({ objects, startDate: at, metadata: {} })),
        );
        expect(await appleHealth.read(range)).toMatchObject([
            { type: 'bp', v1: 120, v2: 80, at },
            { type: 'weight', v1: 65.5, unit: 'kg', timeZone: 'Asia/Tokyo' },
            { type: 'hr', v1: 72, unit: 'bpm' },
            { type: 'glucose', v1: 140, glucoseContext: 'postMeal' },
            { type: 'spo2', v1: 97 },
        ]);
    });
});

describe('Health Connect', () => {
    const mayRead = (...types: string[]) =>
        types.map((recordType) => ({ accessType: 'read', recordType }));

    test.each([1, 2])('is unavailable with SDK status %i', async (status) => {
        connect.getSdkStatus.mockResolvedValue(status);
        expect(await healthConnect.isAvailable()).toBe(false);
    });

    test('tells of a refusal, at the question and later', async () => {
        connect.requestPermission.mockResolvedValue([]);
        connect.getGrantedPermissions.mockResolvedValue([]);
        expect(await healthConnect.requestAccess()).toBe(false);
        expect(await healthConnect.read(range)).toBe('denied');
    });

    test('reads every page of the allowed types, and no other type', async () => {
        connect.requestPermission.mockResolvedValue(mayRead('Weight'));
        connect.getGrantedPermissions.mockResolvedValue(mayRead('Weight'));
        connect.readRecords.mockImplementation(async (_, { pageToken }) => ({
            records: [{ time, weight: { inKilograms: pageToken ? 61 : 60 } }],
            pageToken: pageToken ? null : 'more',
        }));
        expect(await healthConnect.requestAccess()).toBe(true);
        expect(await healthConnect.read(range)).toMatchObject([
            { type: 'weight', v1: 60, at },
            { type: 'weight', v1: 61 },
        ]);
        expect(connect.readRecords.mock.calls.map(([type]) => type)).toEqual([
            'Weight',
            'Weight',
        ]);
    });

    test('gives the other types when one fails', async () => {
        connect.getGrantedPermissions.mockResolvedValue(
            mayRead('Weight', 'HeartRate'),
        );
        connect.readRecords
            .mockResolvedValueOnce({
                records: [{ time, weight: { inKilograms: 60 } }],
            })
            .mockRejectedValueOnce(new Error('Rate limited'));
        expect(await healthConnect.read(range)).toMatchObject({
            some: [{ v1: 60 }],
        });
    });

    test('reads the other four types', async () => {
        const held: Record<string, object> = {
            BloodPressure: {
                time,
                systolic: { inMillimetersOfMercury: 120 },
                diastolic: { inMillimetersOfMercury: 80 },
            },
            HeartRate: { samples: [{ time, beatsPerMinute: 72 }] },
            BloodGlucose: {
                time,
                level: { inMilligramsPerDeciliter: 99 },
                relationToMeal: 2,
            },
            OxygenSaturation: { time, percentage: 97 },
        };
        connect.getGrantedPermissions.mockResolvedValue(
            mayRead(...Object.keys(held)),
        );
        connect.readRecords.mockImplementation(async (type: string) => ({
            records: [held[type]],
        }));
        expect(await healthConnect.read(range)).toMatchObject([
            { type: 'bp', v1: 120, v2: 80, at },
            { type: 'hr', v1: 72, at },
            { type: 'glucose', v1: 99, glucoseContext: 'fasting' },
            { type: 'spo2', v1: 97 },
        ]);
    });
});
