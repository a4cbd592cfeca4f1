import { fileURLToPath } from 'node:url';
import { configDefaults, defineConfig } from 'vitest/config';

export const alias = {
    '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)),
};

export default defineConfig({
    resolve: { alias },
    test: {
        include: ['{packages,apps}/*/{src,bundling}/**/*.test.ts'],
        exclude: [...configDefaults.exclude, '**/*.deep.test.ts'],
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
