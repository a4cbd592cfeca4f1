import { FieldError, useBoxStyles } from '@/components/form/Field';
import { Card, Inline, Stack, Text } from '@/components/ui';
import type { ShownLine } from '@/features/imports/usePaperWeek';
import { fieldName, groupName, refusalText } from '@/features/vitals/words';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { memoByValue } from '@/lib/memoByValue';
import { createStyles } from '@/styles/theme';
import { MAX_TEXT_SCALE, size, space } from '@/styles/tokens';
import { useTextStyle } from '@/styles/typography';
import {
    afterTyping,
    gatherBy,
    VITALS,
    type PaperBox,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { Keyboard, TextInput } from 'react-native';

interface BoxFocus {
    hold: (line: string, box: string, input: TextInput | null) => void;
    /** Past the last line, the keyboard closes. */
    moveTo: (line: string | undefined, box: string) => void;
}

export function useBoxFocus(): BoxFocus {
    return useState((): BoxFocus => {
        const inputs = new Map<string, TextInput | null>();
        return {
            hold: (line, box, input) =>
                void inputs.set(`${line} ${box}`, input),
            moveTo: (line, box) =>
                line
                    ? inputs.get(`${line} ${box}`)?.focus()
                    : Keyboard.dismiss(),
        };
    })[0];
}

interface Props {
    boxes: PaperBox[];
    focus: BoxFocus;
    onEnter: (key: string, box: PaperBox, text: string) => void;
}

/** A card for each day, with a line for each sitting. */
export function PaperLines({
    lines,
    ...props
}: Props & { lines: ShownLine[] }): ReactNode {
    const nextOf = new Map(
        lines.map(({ key }, index) => [key, lines[index + 1]?.key]),
    );
    return Array.from(
        gatherBy(lines, ({ date }) => date),
        ([date, ofDay]) => (
            <Card key={date}>
                <Text variant="section">{formatDate(date)}</Text>
                {ofDay.map((line) => (
                    <Line
                        key={line.key}
                        line={line}
                        next={nextOf.get(line.key)}
                        {...props}
                    />
                ))}
            </Card>
        ),
    );
}

const Line = memoByValue(function Line({
    line,
    next,
    boxes,
    focus,
    onEnter,
}: Props & { line: ShownLine; next: string | undefined }): ReactNode {
    const { key, date, period, round, typed, problem } = line;
    const styles = useStyles();
    const box = useBoxStyles();
    const [focused, setFocused] = useState<string>();
    const { lineHeight: _, ...face } = useTextStyle('section');
    const sitting =
        round > 0
            ? i18n.t('imports.paper.second', { period: groupName(period) })
            : groupName(period);
    function moveOn(index: number): void {
        const beside = boxes[index + 1];
        focus.moveTo(beside ? key : next, beside?.name ?? 'v1');
    }
    return (
        <Stack gap="xs">
            <Text variant="label" color="textSecondary">
                {sitting}
            </Text>
            <Inline wrap gap="sm">
                {boxes.map((one, index) => (
                    <TextInput
                        key={one.name}
                        ref={(input) => focus.hold(key, one.name, input)}
                        aria-label={`${formatDate(date)} ${sitting} ${fieldName(one.type, one.field)}`}
                        aria-invalid={problem?.box.name === one.name}
                        placeholder={i18n.t(
                            `imports.paper.boxes.${one.name === 'v1' && !VITALS[one.type].v2 ? 'only' : one.name}`,
                            { unit: VITALS[one.type].unit },
                        )}
                        placeholderTextColor={styles.hint.color}
                        value={typed[one.name] ?? ''}
                        inputMode={
                            VITALS[one.type].decimals ? 'decimal' : 'numeric'
                        }
                        maxFontSizeMultiplier={MAX_TEXT_SCALE}
                        inputAccessoryViewButtonLabel={i18n.t('common.done')}
                        autoComplete="off"
                        submitBehavior="submit"
                        blurOnSubmit={false}
                        // A browser selects a moment late, and in an empty box would take the first digit.
                        selectTextOnFocus={!!typed[one.name]}

                        style={[
                            box.box,
                            face,
                            styles.input,
                            { flexBasis: (face.fontSize ?? 0) * 4 },
                            focused === one.name && box.focused,
                            problem?.box.name === one.name && box.invalid,
                        ]}
                        onFocus={() => setFocused(one.name)}
                        onBlur={() => setFocused(undefined)}
                        onSubmitEditing={() => moveOn(index)}
                        onChangeText={(written) => {
                            const { text, moves } = afterTyping(one, written);
                            onEnter(key, one, text);
                            if (moves)
                                moveOn(moves === 'line' ? boxes.length : index);
                        }}
                    />
                ))}
            </Inline>
            <FieldError
                error={
                    problem &&
                    refusalText(
                        problem.box.type,
                        problem.box.field,
                        problem.reason,
                    )
                }
            />
        </Stack>
    );
});

const useStyles = createStyles((colors) => ({
    input: {
        flexGrow: 1,
        minWidth: 0,
        minHeight: size.target,
        paddingLeft: space.xs,
        paddingRight: space.xs,
        textAlign: 'center',
        color: colors.text,
    },
    hint: { color: colors.hint },
}));
