import { TAIPEI, toWallClock } from '@medication-reminder/core';
import { systemClock } from '../clock';
import type { Database } from '../db/database';
import { readDrugFile, refusal } from './drugFile';
import { lockDrugTable, replaceDrugs } from './store';

const ALLOW_FEWER = '--allow-fewer';
/** The file keeps every past price, so it only grows. A cut between two lines shows in no other way. */
const LEAST_SHARE = 0.9;
const SKIPPED_SHOWN = 10;

export async function importDrugs(db: Database, args: string[]): Promise<void> {
    const file = args.find((arg) => arg !== ALLOW_FEWER) ?? '';
    const today = toWallClock(systemClock.now(), TAIPEI).date;
    console.log(`Reading ${file}`);
    const { drugs, rows, skipped } = await readDrugFile(file, today, (read) =>
        console.log(`Read ${read} rows`),
    );
    await db.privileged('operate').transaction(async (tx) => {
        const before = (await lockDrugTable(tx))?.fileRows ?? 0;
        if (rows < before * LEAST_SHARE && !args.includes(ALLOW_FEWER))
            throw refusal(
                `${file} has ${rows} rows and the last import had ${before}, so it is probably cut short. If it is whole, add ${ALLOW_FEWER}.`,
            );
        await replaceDrugs(tx, drugs, { fileRows: rows, sample: false });
    });
    for (const problem of skipped.slice(0, SKIPPED_SHOWN)) console.log(problem);
    console.log(
        `Imported ${drugs.length} drugs from ${rows} rows. Rows left out: ${skipped.length}.`,
    );
}
