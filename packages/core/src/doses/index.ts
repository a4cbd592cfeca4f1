export * from './adherence';
export * from './amounts';
export * from './asNeeded';
export * from './atTheDose';
export * from './coursePause';
export {
    MISSED_AFTER,
    asPlannedAt,
    dosingOf,
    medicineOf,
    type Dosing,
} from './dosing';
export * from './editSafety';
export * from './hourly';
export { derivedId, doseIdFor, timedId } from './ids';
export * from './limitEpisodes';
export * from './listDoses';
export * from './marking';
export * from './medicine';
export { moveChoiceOf, moveTo, type MoveChoice } from './moves';
export * from './oldCounts';
export * from './planState';
export { rangeOfMarks } from './rescheduled';
export {
    assemblePlans,
    byCreation,
    changedFields,
    firstRevision,
    revisePlan,
    revisionsOf,
    usedFields,
    type PlanChanges,
} from './revisions';
export {
    isTaper,
    lengthOf,
    rhythmOf,
    type DoseOfDay,
    type Rhythm,
} from './schedule';
export * from './schemas';
export * from './shapes';
export * from './stays';
export {
    REFILL_WARNING,
    likelyLeft,
    supplyStatus,
    type SupplyStatus,
} from './supply';
export { planAt } from './timeline';
export * from './waitingChange';
export * from './word';
