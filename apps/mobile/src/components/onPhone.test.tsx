import '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { rowsThatCannotWrap } from '@/testing/wrapping';
import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
    AccessibilityInfo,
    Animated,
    Dimensions,
    Keyboard,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { toast } from 'sonner-native';
import { AppearanceProvider } from './AppearanceProvider';
import { ChipsField } from './form';
import {
    ask,
    Button,
    DialogHost,
    Pager,
    Screen,
    showToast,
    Swipe,
    SwitchRow,
    Text,
    ToastHost,
} from './ui';

const system = jest.mocked(AccessibilityInfo);

afterEach(() => void jest.clearAllMocks());

test('a dialog puts away the keyboard that would cover its buttons, and Back answers nothing', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    render(<DialogHost />);
    let answer: Promise<unknown>;
    act(() => {
        answer = ask({
            title: 'Call?',
            choices: [{ label: 'Yes', value: true }],
        });
    });
    expect(dismiss).toHaveBeenCalledTimes(1);

    fireEvent(screen.getByText('Call?'), 'requestClose');
    expect(await answer).toBeUndefined();
});

test('a double tap counts once, and no deliberate press is lost', () => {
    const pressed: string[] = [];
    render(
        ['Save', 'Undo', 'Next'].map((label) => (
            <Button
                key={label}
                label={label}
                repeats={label === 'Next'}
                onPress={() => pressed.push(label)}
            />
        )),
    );
    const tap = (label: string, timestamp: number, pageX?: number) =>
        fireEvent.press(screen.getByText(label), {
            nativeEvent: { timestamp, pageX, pageY: pageX && 700 },
        });

    tap('Save', 1000, 100);
    tap('Save', 1000, 100);
    tap('Undo', 1300, 110);
    tap('Next', 1300, 100);
    expect(pressed.splice(0)).toEqual(['Save']);

    tap('Undo', 1600, 100);
    tap('Save', 1700, 148);
    // A screen reader's press.
    tap('Undo', 1750);
    tap('Next', 3000, 100);
    tap('Next', 3100, 100);
    expect(pressed).toEqual(['Undo', 'Save', 'Undo', 'Next', 'Next']);
});

test('a line cannot break inside a date', () => {
    render(<Text>Mar 10 · 3月9日</Text>);
    expect(screen.root.children.join('')).toBe(
        'Mar\u00a010 · 3\u2060月\u20609\u2060日',
    );
});

test('a refused form scrolls to a choice that was left out, and says so', async () => {
    function Choice({ control }) {
        const { field, fieldState } = useController({
            control,
            name: 'choice',
            rules: { required: 'Choose one' },
        });
        return (
            <ChipsField
                {...field}
                label="Choice"
                options={[]}
                error={fieldState.error?.message}
            />
        );
    }
    function Form() {
        const { control, handleSubmit } = useForm();
        return (
            <Screen
                footer={
                    <Button label="Save" onPress={handleSubmit(() => {})} />
                }
            >
                <Choice control={control} />
            </Screen>
        );
    }
    jest.mocked(View.prototype.measureLayout).mockImplementation(
        (_, tell: any) => tell(0, 900),
    );
    render(<Form />);
    await act(async () => fireEvent.press(screen.getByText('Save')));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
        y: 876,
        animated: false,
    });
    expect(system.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Choose one',
        { queue: true },
    );
});

test('a pager says the dates that it has turned to, and nothing before', () => {
    function Weeks() {
        const [week, setWeek] = useState(10);
        return (
            <Pager
                title={`Week ${week}`}
                earlierLabel="Earlier"
                laterLabel="Later"
                atLatest={week === 10}
                onTurn={(by) => setWeek(week + by)}
            />
        );
    }
    render(<Weeks />);
    fireEvent.press(screen.getByLabelText('Earlier'));
    fireEvent.press(screen.getByLabelText('Later'));
    expect(
        system.announceForAccessibilityWithOptions.mock.calls.map(
            ([said]) => said,
        ),
    ).toEqual(['Week 9', 'Week 10']);
});

test.each([
    ['nothing', false, 0, 10_000],
    ['a screen reader', true, 0, 60_000],
    ['a longer time to act', false, 120_000, 120_000],
])(
    'with %s set, Undo stays long enough',
    async (_, reads, setting, duration) => {
        system.isScreenReaderEnabled.mockResolvedValue(reads);
        system.getRecommendedTimeoutMillis.mockImplementation(async (usual) =>
            Math.max(usual, setting),
        );
        render(<ToastHost />);
        await act(async () => {});
        showToast('Marked', { onUndo() {} });
        expect(toast.custom).toHaveBeenLastCalledWith(expect.anything(), {
            duration,
        });
    },
);

test.each([
    [false, 1],
    [true, 0],
])(
    'with reduced motion %s, a swiped row springs back %i times',
    async (reduced, springs) => {
        system.isReduceMotionEnabled.mockResolvedValue(reduced);
        const spring = jest
            .spyOn(Animated, 'spring')
            .mockReturnValue({ start() {} } as never);
        render(<Swipe onSwipe={() => {}} />);
        const { onEnd } =
            screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers;
        await act(async () => onEnd({ translationX: 40 }, true));
        expect(spring).toHaveBeenCalledTimes(springs);
    },
);

test.each([
    [1, false, 16],
    [1, true, 20],
    [1.5, true, 30],
    [2, true, 32],
    [3, false, 32],
])(
    'at a system size of %d, with large text %s, body text is %d',
    (fontScale, largeText, drawn) => {
        Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
        usePreferences.setState({ largeText });
        render(
            <AppearanceProvider>
                <Text>Words</Text>
            </AppearanceProvider>,
        );
        const { style, maxFontSizeMultiplier } =
            screen.getByText('Words').props;
        expect(
            StyleSheet.flatten(style).fontSize *
                Math.min(fontScale, maxFontSizeMultiplier),
        ).toBe(drawn);
    },
);

test('beside the largest text, a switch and Undo can move below their words', () => {
    Dimensions.set({
        window: { ...Dimensions.get('window'), width: 320, fontScale: 2 },
    });
    showToast('Marked', { onUndo() {} });
    render(
        <AppearanceProvider>
            <SwitchRow title="Reminders" value onChange={() => {}} />
            {jest.mocked(toast.custom).mock.lastCall[0]}
        </AppearanceProvider>,
    );
    expect(screen.getByText('Undo')).toBeTruthy();
    expect(rowsThatCannotWrap()).toEqual([]);
});
