import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const react = ['react', 'react-*', 'expo', 'expo-*', '@react-*/*'];

/** Imports run one way: each layer names what it may not reach for. */
function layer(files, forbidden) {
    return {
        files,
        ignores: tests,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: forbidden,
                            message:
                                'Imports run one way; see docs/architecture.md.',
                        },
                    ],
                },
            ],
        },
    };
}
const inApp = (...folders) =>
    folders.map((name) => `apps/mobile/src/${name}/**`);
const from = (...folders) =>
    folders.flatMap((name) => [`@/${name}`, `../${name}`, `../../${name}`]);
const ui = from('screens', 'navigation');
const state = from('features', 'components');

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/']),
    expo,
    prettier,
    {
        rules: {
            // The compiler checks these, and far faster.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/named': 'off',
            'import/default': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: tests,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    // Playwright's fixtures call a `use` that is no React hook.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    layer(
        ['packages/core/src/**'],
        [
            ...react,
            'node:*',
            ...builtinModules.map((name) => `/${name}`),
            'axios',
            '@/*',
        ],
    ),
    layer(inApp('screens'), [...from('services', 'api'), '@/sync']),
    layer(inApp('features'), ui),
    layer(inApp('components'), [...ui, ...from('features', 'services')]),
    layer(inApp('stores'), [...ui, ...state]),
    layer(inApp('sync', 'reminders'), [...ui, ...state, ...react]),
    layer(inApp('services', 'api', 'device', 'lib'), [
        ...ui,
        ...state,
        ...from('stores', 'sync', 'reminders'),
    ]),
]);
