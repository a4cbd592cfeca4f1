/** Stated limits, each well above what people really bring. */
export const LIMITS = {
    nameLength: 100,
    noteLength: 1000,
    timesPerDay: 24,
    pageRows: 1000,
    batchRows: 500,
    rangeDays: 366 * 10,
    earliestYear: 2000,
    latestYear: 2099,
} as const;
