import { useRef, useState } from 'react';

interface Wish {
    on: boolean;
    failure?: unknown;
}

interface Options<Key> {
    /** As the server last said. */
    isOn: (key: Key) => boolean;
    send: (key: Key, on: boolean) => Promise<unknown>;
    /** Brings `isOn` up to date, and never rejects. */
    refresh: () => Promise<unknown>;
}

export interface ServerSwitches<Key> {
    press: (key: Key) => void;
    isSaving: (key: Key) => boolean;
    /** Of a press that did not take effect. A lost reply to one that did is none. */
    failure: unknown;
}

/** Switches that move only once the server has said so. Presses go in turn, and none is dropped. */
export function useServerSwitches<Key extends string>({
    isOn,
    send,
    refresh,
}: Options<Key>): ServerSwitches<Key> {
    const [wishes, setWishes] = useState<Partial<Record<Key, Wish>>>({});
    const queue = useRef<Promise<unknown>>(undefined);
    const isSaving = (key: Key): boolean =>
        !!wishes[key] && !wishes[key].failure;

    async function carryOut(key: Key, wish: Wish): Promise<void> {
        const outcome = await send(key, wish.on).then(
            () => undefined,
            (failure: unknown) => ({ ...wish, failure }),
        );
        await refresh();
        setWishes((all) =>
            all[key] === wish ? { ...all, [key]: outcome } : all,
        );
    }

    function press(key: Key): void {
        const wish = { on: !isOn(key) };
        setWishes((all) => ({ ...all, [key]: wish }));
        queue.current = Promise.resolve(queue.current).then(() =>
            carryOut(key, wish),
        );
    }

    const failed = (Object.keys(wishes) as Key[]).find(
        (key) => wishes[key]?.failure && wishes[key].on !== isOn(key),
    );
    return { press, isSaving, failure: failed && wishes[failed]?.failure };
}
