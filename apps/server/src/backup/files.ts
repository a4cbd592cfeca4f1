import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { PassThrough, pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { StartupError } from '../startupError';

/** Written aside and moved in, so that a file by this name is always whole. */
export async function writeLines(
    file: string,
    lines: AsyncIterable<string>,
): Promise<void> {
    const draft = `${file}.partial`;
    try {
        await pipeline(
            lines,
            createGzip(),
            createWriteStream(draft, { mode: 0o600, flush: true }),
        );
        await rename(draft, file);
    } catch (error) {
        await rm(draft, { force: true });
        throw error instanceof Error && 'syscall' in error
            ? new StartupError(`Cannot write ${file}: ${error.message}`)
            : error;
    }
}

export async function* readLines(
    file: string,
    { gzipped }: { gzipped: boolean },
): AsyncGenerator<string> {
    const input = gzipped ? createGunzip() : new PassThrough();
    // An error reaches the loop below through `input`.
    pipe(createReadStream(file), input, () => {});
    try {
        yield* createInterface({ input, crlfDelay: Infinity });
    } catch (error) {
        throw new StartupError(
            `Cannot read ${file}: ${(error as Error).message}. Nothing was changed.`,
        );
    }
}
