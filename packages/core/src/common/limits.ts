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
    /** In one account, removed ones included. */
    plans: 1000,
    revisionsPerPlan: 1000,
    /** A stored row counts once for each of these that it has begun. */
    rowBytes: 1000,
    pageRows: 1000,
    /** A page of long rows holds fewer. */
    pageBytes: 1_000_000,
    batchRows: 500,
    rangeDays: 366 * 10,
    earliestYear: 2000,
    latestYear: 2099,
} as const;
