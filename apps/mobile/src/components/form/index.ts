export * from './ChipsField';
export * from './CodeField';
export * from './Field';
export * from './FormTextField';
export * from './MomentField';
export * from './PickerField';
export * from './TextField';
export * from './useLeaveGuard';
