// A browser's second script. The third is imported from here alone, and so
// leaves out all that this one holds.
export * as screens from '@/navigation/homeScreens';
export { startEngines } from './engines';

export const fetchLaterScreens = (): Promise<Record<string, unknown>> =>
    import('@/navigation/laterScreens');
