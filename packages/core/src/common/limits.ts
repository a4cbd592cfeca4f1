/** Stated limits, each well above what people really bring. */
export const LIMITS = {
    nameLength: 100,
    noteLength: 1000,
    timesPerDay: 24,
    /** Of one dose, in its unit. */
    amount: 1000,
    courseSteps: 60,
    /** Over all the steps of a course, each counted once. */
    courseDoses: 200,
    stepDays: 366,
    doseCount: 1000,
    pageRows: 1000,
    batchRows: 500,
    rangeDays: 366 * 10,
    earliestYear: 2000,
    latestYear: 2099,
} as const;
