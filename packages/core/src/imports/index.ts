import type { ImportOptions, ReadingsFile } from './types';

export * from './copied';
export * from './paperWeek';
export * from './types';

/**
 * The readings in a CSV or .xlsx file, whose columns are matched by meaning.
 * The readers and their character tables load only when a file is opened.
 */
export async function readReadingsFile(
    bytes: Uint8Array,
    options: ImportOptions,
): Promise<ReadingsFile> {
    const { readFile } = await import('./readFile');
    return readFile(bytes, options);
}
