import type { Bilingual } from '@medication-reminder/core';

const fold = (text: string): string =>
    text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** Matches either language, whatever the case, width or spacing. */
export function searchCatalog<Entry extends Bilingual>(
    entries: Entry[],
    typed: string,
): Entry[] {
    const wanted = fold(typed);
    return entries.filter(
        ({ name, nameZh }) =>
            fold(name).includes(wanted) || fold(nameZh).includes(wanted),
    );
}
