import { defineConfig } from 'vitest/config';
import { alias } from './vitest.config';

export default defineConfig({
    resolve: { alias },
    test: {
        include: ['{packages,apps}/*/src/**/*.deep.test.ts'],
        testTimeout: 7_200_000,
        hookTimeout: 600_000,
    },
});
