// Metro bundles all that a library can reach, whether or not the app uses it.
const { join, sep } = require('node:path');
const { declaringFile } = require('./declaringFile');
const { writeTrimmedCopies } = require('./trimmed');

const NOTHING = { type: 'empty' };
/** The first animates the phones' toasts, and the second fills a gap in Hermes. */
const PHONES_ONLY = ['react-native-reanimated', 'intl-pluralrules'];
/** The app words every error itself, and neither compiles nor converts a schema. */
const UNUSED_OF_ZOD =
    /\/(locales\/index|compile|(de)?serialize|from-json-schema|json-schema-generator)\.js$/;
const UNUSED_ON_THE_WEB = [
    // The app draws its own top bar and tabs.
    /@react-navigation\/.*\/(Header|HeaderBackButton|BottomTabItem)\.js$/,
    // No list is animated.
    /react-native-web\/.*\/Animated(Flat|Section)List\.js$/,
    // Only its random ids are used.
    /expo-crypto\/build\/aes\//,
    // Axios takes XMLHttpRequest wherever there is one.
    /axios\/lib\/adapters\/fetch\.js$/,
];
// Written before Metro lists the files.
const TRIMMED = writeTrimmedCopies();

/** @type {import('metro-resolver').CustomResolver} */
function resolveDeclaration(context, name, platform) {
    const [request, exported] = name.split('?');
    const resolve = (next, originModulePath) =>
        context.resolveRequest(
            // Or else a package would be bundled a second time, as CommonJS.
            { ...context, originModulePath, isESMImport: true },
            next,
            platform,
        ).filePath;
    const index = resolve(request, context.originModulePath);
    return {
        type: 'sourceFile',
        filePath: declaringFile(exported, index, resolve) ?? index,
    };
}

/** @type {import('metro-resolver').CustomResolver} */
function resolveForWebBuild(context, name, platform) {
    // Another library may use more of one than we do.
    const isOurs = !/node_modules.(?!@expo.vector-icons)/.test(
        context.originModulePath,
    );
    if (isOurs && TRIMMED.has(name))
        return { type: 'sourceFile', filePath: TRIMMED.get(name) };
    const resolve = name.includes('?')
        ? resolveDeclaration
        : context.resolveRequest;
    const found = resolve(context, name, platform);
    const path = found.filePath?.replaceAll(sep, '/') ?? '';
    return UNUSED_ON_THE_WEB.some((part) => part.test(path)) ? NOTHING : found;
}

/** @type {import('metro-resolver').CustomResolver} */
function resolveRequest(context, name, platform) {
    const isFrom = (library) =>
        context.originModulePath.includes(join('node_modules', library, '/'));

    if (UNUSED_OF_ZOD.test(name) && isFrom('zod')) return NOTHING;
    // It imports the whole of date-fns for this one function.
    if (name === 'date-fns' && isFrom('date-fns-tz'))
        return context.resolveRequest(
            context,
            'date-fns/getDefaultOptions',
            platform,
        );
    if (platform === 'web' && PHONES_ONLY.includes(name)) return NOTHING;
    if (platform === 'web' && !context.dev)
        return resolveForWebBuild(context, name, platform);
    return context.resolveRequest(context, name, platform);
}

module.exports = { resolveRequest };
