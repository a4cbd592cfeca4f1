import type { ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

/** "Mar 10", "3月10日週三" and "今天", as `formatDay` words them, and "09:00–12:00". */
const DATE =
    /(\b(?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec) \d\d?\b|(?:\d\d?月\d\d?日)?週[一二三四五六日]|\d\d?月\d\d?日|[昨今明]天|\d\d:\d\d–\d\d:\d\d)/;

const NO_WRAP = { whiteSpace: 'nowrap' } as TextStyle;
const WORD_JOINER = '\u2060';

/** A phone has no style for it, so characters that forbid a break go in. */
const joined = (date: string): string =>
    date.includes(' ')
        ? date.replace(' ', '\u00a0')
        : [...date].join(WORD_JOINER);

/** Keeps a line from breaking inside a date. */
export function withWholeDates(children: ReactNode): ReactNode {
    if (typeof children !== 'string' || !DATE.test(children)) return children;
    return children.split(DATE).map((part, index) => {
        if (index % 2 === 0) return part;
        if (Platform.OS !== 'web') return joined(part);
        return (
            <Text key={index} style={NO_WRAP}>
                {part}
            </Text>
        );
    });
}
