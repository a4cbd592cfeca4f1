export * from '../accounts/tables';
export * from '../admin/tables';
export * from '../content/tables';
export * from '../records/tables';
export * from '../samples/tables';
export * from '../sharing/tables';
export * from '../throttles/tables';
export * from './tables';
