import { defineConfig } from 'vitest/config';
import { keptThread } from './keptThread';

export default defineConfig({
    plugins: [
        {
            name: 'kept-thread',
            // Stryker overrides `test.pool`, so it is set once that is done.
            configureVitest({ project }) {
                project.config.pool = keptThread.name;
                project.config.poolRunner = keptThread;
            },
        },
    ],
    test: {
        include: ['src/**/*.test.ts'],
        setupFiles: ['mutation/setup.ts'],
        // A busy machine must not count as a kill.
        testTimeout: 0,
    },
});
