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
const ui = from('screens', 'navigation', 'startup');
const state = from('features', 'components');

const names = (list, message) =>
    list.map((property) => ({ property, message }));

/** What works in a browser and in the tests, and not under Hermes on a phone. */
const onPhones = {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: [...tests, '**/*.web.*', '**/browserService.ts'],
    rules: {
        'no-restricted-globals': [
            'error',
            ...[
                'window',
                'document',
                'navigator',
                'location',
                'history',
                'localStorage',
                'sessionStorage',
                'indexedDB',
                'Notification',
                'crypto',
            ].map((name) => ({
                name,
                message: 'Put it in a .web file under device/.',
            })),
        ],
        'no-restricted-syntax': [
            'error',
            {
                selector:
                    "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=/^ +$/]",
                message: 'A phone cannot draw a string outside Text.',
            },
        ],
        'no-restricted-properties': [
            'error',
            ...names(
                [
                    'toSorted',
                    'groupBy',
                    'withResolvers',
                    'fromAsync',
                    'Segmenter',
                    'ListFormat',
                    'RelativeTimeFormat',
                    'DisplayNames',
                    'DurationFormat',
                    'supportedValuesOf',
                    'formatRange',
                ],
                'Hermes lacks it.',
            ),
            ...names(
                [
                    'getTimezoneOffset',
                    'getDate',
                    'getDay',
                    'getHours',
                    'getMinutes',
                ],
                'Under Hermes, Date keeps the zone in which the app started. Use toWallClock.',
            ),
        ],
    },
};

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
        files: ['**/*.config.js', 'apps/mobile/bundling/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    onPhones,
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
    layer(inApp('screens'), [
        ...from('services', 'api', 'startup'),
        '@/sync',
        '@/database',
    ]),
    layer(inApp('features'), ui),
    layer(inApp('components'), [...ui, ...from('features', 'services')]),
    layer(inApp('stores'), [...ui, ...state]),
    layer(inApp('sync', 'reminders'), [...ui, ...state, ...react]),
    layer(inApp('database'), [...ui, ...state, ...react, ...from('sync')]),
    layer(inApp('services', 'api', 'device', 'lib'), [
        ...ui,
        ...state,
        ...from('stores', 'sync', 'database', 'reminders'),
    ]),
]);
