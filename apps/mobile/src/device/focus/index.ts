import type { RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

// A phone moves the focus by itself. In a browser, the twin of this file does.

/** A screen's or sheet's frame, its footer, or something that floats over it. */
export type Part = 'frame' | 'footer' | 'floating';

/** Props that tell the keyboard's handling which part a view is. */
export const asPart = (_part: Part): object => ({});

export const enterSubmits: TextInputProps = {};

export function useKeyboardControl(): void {}

export function useArrival(
    _frame: RefObject<View | null>,
    _title: string | undefined,
): void {}

export function focusInside(_view: View): void {}

/** Whether a field that takes the focus after the tap would get no keyboard. */
export const keyboardNeedsTap: boolean = false;
