import { Mutex } from 'async-mutex';

export type WithLock = <Result>(
    name: string,
    task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks of one name one at a time, within this process. */
export function createLocks(): WithLock {
    const locks = new Map<string, Mutex>();
    return (name, task) => {
        const lock = locks.get(name) ?? new Mutex();
        locks.set(name, lock);
        return lock.runExclusive(task);
    };
}
