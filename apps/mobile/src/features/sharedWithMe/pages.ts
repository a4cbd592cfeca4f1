import type { Scope } from '@medication-reminder/core';

/** Each scope has a page. Beside the doses, `meds` also opens the current medicines. */
export type SharedPage = Scope | 'medicines';

export function pagesOf(scopes: readonly Scope[]): SharedPage[] {
    return scopes.flatMap((scope): SharedPage[] =>
        scope === 'meds' ? [scope, 'medicines'] : [scope],
    );
}
