module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    plugins: api.caller((caller) => caller?.platform === 'web' && !caller.isDev)
        ? ['./bundling/importByName']
        : [],
});
