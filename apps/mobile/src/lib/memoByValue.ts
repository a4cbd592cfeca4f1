import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/** Records are listed afresh after every save, so only their values tell what changed. */
export function memoByValue<Props extends object>(
    component: FunctionComponent<Props>,
): FunctionComponent<Props> {
    return memo(
        component,
        (before, after) => replaceEqualDeep(before, after) === before,
    );
}
