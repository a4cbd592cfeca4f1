export * from './adherence';
export * from './editSafety';
export { derivedId, doseIdFor } from './ids';
export * from './listDoses';
export * from './marking';
export * from './planState';
export {
    assemblePlans,
    changedFields,
    firstRevision,
    revisePlan,
    revisionsOf,
    type PlanChanges,
} from './revisions';
export * from './schemas';
export * from './supply';
export { planAt } from './timeline';
