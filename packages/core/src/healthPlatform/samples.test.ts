import { expect, test, vi } from 'vitest';
import { MINUTE } from '../time';
import { vitalReadingSchema, withoutSensors } from '../vitals';
import { readingsFromSamples, type HealthSample } from './samples';

const at = new Date('2027-03-10T00:00:00Z');
const later = (minutes: number) => new Date(+at + minutes * MINUTE);
const convert = (...samples: HealthSample[]) =>
    readingsFromSamples(samples, { now: later(120), timeZone: 'Asia/Taipei' });
const pulse = (v1: number, minutes = 0): HealthSample => ({
    type: 'hr',
    v1,
    unit: 'bpm',
    at: later(minutes),
});

test('175.4 lb and 5.5 mmol/L become 79.56 kg and 99 mg/dL', () => {
    expect(
        convert(
            { type: 'weight', v1: 175.4, unit: 'lb', at },
            { type: 'glucose', v1: 5.5, unit: 'mmol/L', at },
            { type: 'bp', v1: 120.4, v2: 79.6, unit: 'mmHg', at },
        ),
    ).toMatchObject([
        { v1: 79.56, v2: null, glucoseContext: null, source: 'healthPlatform' },
        { v1: 99, glucoseContext: 'random' },
        { v1: 120, v2: 80 },
    ]);
});

test('what the form would refuse is left out, and spoils nothing else', () => {
    expect(
        convert(
            { type: 'bp', v1: 120, v2: 130, unit: 'mmHg', at },
            { type: 'bp', v1: 120, unit: 'mmHg', at: later(1) },
            { type: 'spo2', v1: 69, unit: '%', at },
            pulse(NaN, 2),
            pulse(70, 121),
            { ...pulse(70), at: new Date(NaN) },
            pulse(220, 3),
        ).map(({ v1 }) => v1),
    ).toEqual([220]);
});

test('a sample is one reading with one id, however often it is read', () => {
    const [first, ...others] = convert(pulse(70), pulse(70));
    expect(others).toEqual([]);
    expect(convert(pulse(70))[0]?.id).toBe(first?.id);
    expect(convert(pulse(70, 1))[0]?.id).not.toBe(first?.id);
    expect(first?.updatedAt).toBe(first?.takenAt);
});

test("a reading keeps the sample's zone, or else takes the device's", () => {
    expect(
        convert(
            { ...pulse(70), timeZone: 'Asia/Tokyo' },
            { ...pulse(70, 1), timeZone: 'nowhere' },
            pulse(70, 2),
        ).map(({ timeZone }) => timeZone),
    ).toEqual(['Asia/Tokyo', 'Asia/Taipei', 'Asia/Taipei']);
});

test("a watch's hour keeps its lowest and highest; a person's keeps all", () => {
    const watch = [72, 75, 38, 80, 141, 77, 74].map((v1, i) =>
        pulse(v1, i * 5),
    );
    const person = [70, 71, 72, 73, 74, 75].map((v1, i) => pulse(v1, 60 + i));
    const readings = convert(...watch, ...person);
    expect(readings.map(({ v1 }) => v1)).toEqual([
        38, 141, 70, 71, 72, 73, 74, 75,
    ]);
    expect(withoutSensors(readings)).toEqual(readings.slice(2));
});

test('a sample that is thinned away never becomes a row, and one out of range is not its highest', () => {
    const parse = vi.spyOn(vitalReadingSchema, 'safeParse');
    const stream = Array.from({ length: 60 }, (_, i) => pulse(60 + i, i));
    const kept = convert(...stream, pulse(250, 0.5));
    expect(kept.map(({ v1 }) => v1)).toEqual([60, 119]);
    expect(parse).toHaveBeenCalledTimes(2);
});
