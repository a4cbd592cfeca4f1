import { onOtherTabWrite } from '@/device/tabs';

/** A tab that kept a stored choice in memory would act on it, and write it back. */
export function onOtherTabWriteOf(key: string, readAgain: () => unknown): void {
    onOtherTabWrite((written) => {
        if (written === key) readAgain();
    });
}
