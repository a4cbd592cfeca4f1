const needsTransform =
    '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@kingstinct|sonner-native|gifted-charts-core|uuid|markdown-it|get-east-asian-width|standard-navigation';

/** @param {'ios' | 'android'} platform */
function project(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const babel = [
        'babel-jest',
        {
            presets: ['babel-preset-expo'],
            // Jest cannot run import(), so charts and articles would stay undrawn.
            plugins: ['dynamic-import-node'],
            caller: { name: 'metro', bundler: 'metro', platform },
        },
    ];
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: __dirname,
        testMatch: ['<rootDir>/src/**/*.test.tsx'],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
        transform: {
            ...preset.transform,
            '\\.[jt]sx?$': babel,
            '\\.mjs$': babel,
        },
        transformIgnorePatterns: [`/node_modules/(?!${needsTransform})`],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/src/testing/jestSetup.tsx'],
    };
}

module.exports = {
    projects: [project('ios'), project('android')],
    testTimeout: 120_000,
};
