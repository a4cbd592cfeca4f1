const { getDefaultConfig } = require('expo/metro-config');
const { readFileSync } = require('node:fs');
const { withNestedScripts } = require('./bundling/nestScripts');
const { resolveRequest } = require('./bundling/resolveRequest');

const config = getDefaultConfig(__dirname);

// Metro's cache follows babel.config.js, but not the plugin that it names.
config.cacheVersion = readFileSync(
    require.resolve('./bundling/importByName'),
    'utf8',
);

// A module then runs when it is first used, and not at every start.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.resolver.resolveRequest = resolveRequest;
config.serializer.customSerializer = withNestedScripts(
    config.serializer.customSerializer,
);

module.exports = config;
