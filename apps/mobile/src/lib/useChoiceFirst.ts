import { startTransition, useOptimistic } from 'react';

/** For a control whose view is slow to draw: the choice shows first, and the view follows. */
export function useChoiceFirst<Shown, Value extends Shown>(
    value: Shown,
    onChange: (value: Value) => void,
): [chosen: Shown, choose: (value: Value) => void] {
    const [chosen, setChosen] = useOptimistic(value);
    const choose = (next: Value): void =>
        startTransition(() => {
            setChosen(next);
            onChange(next);
        });
    return [chosen, choose];
}
