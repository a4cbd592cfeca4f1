import { Worker } from 'node:worker_threads';
import type { PoolRunnerInitializer } from 'vitest/node';

// Vitest starts a thread for each test file of each mutant, and most of a run
// goes on loading libraries into it. This pool keeps one thread. The core's
// own modules are still evaluated afresh for every file.
let thread: Worker | undefined;
let setUp = false;

export const keptThread: PoolRunnerInitializer = {
    name: 'keptThread',
    createPoolWorker({ distPath, env, execArgv }) {
        const own = (thread ??= new Worker(`${distPath}/workers/threads.js`, {
            env,
            execArgv,
        }));
        const listeners: [string, (value: unknown) => void][] = [];
        const answer = (type: string): void =>
            queueMicrotask(() => {
                for (const [event, listener] of listeners)
                    if (event === 'message')
                        listener({ type, __vitest_worker_response__: true });
            });
        let config: unknown;
        return {
            name: 'keptThread',
            on(event, listener) {
                listeners.push([event, listener]);
                own.on(event, listener);
            },
            off: (event, listener) => own.off(event, listener),
            deserialize: (data) => data,
            start: async () => {},
            async stop() {
                for (const [event, listener] of listeners)
                    own.off(event, listener);
            },
            send(message) {
                if (message.type === 'stop') return answer('stopped');
                if (message.type === 'start') {
                    config = message.context.config;
                    if (setUp) return answer('started');
                    setUp = true;
                }
                // The config names the tests that cover this mutant.
                if (message.type === 'run')
                    Object.assign(message.context, { config });
                own.postMessage(message);
            },
        };
    },
};
