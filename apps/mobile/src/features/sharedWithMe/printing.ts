import { postPrint } from '@/services/sharing';
import type { Printout } from '@medication-reminder/core';
import type { Share } from './shares';

/** Tells the patient's access history first. A patient's own preview needs no line. */
export async function announcePrint(
    { grantId, previewFor }: Share,
    printout: Printout,
): Promise<void> {
    if (!previewFor) await postPrint(grantId, printout);
}
