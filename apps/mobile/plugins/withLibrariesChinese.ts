import {
    AndroidConfig,
    withAppBuildGradle,
    type ConfigPlugin,
} from 'expo/config-plugins';

/** expo-localization keeps only `b+zh+Hant`, and libraries file their Chinese by region. */
const withLibrariesChinese: ConfigPlugin = (base) =>
    withAppBuildGradle(base, (mod) => {
        mod.modResults.contents =
            AndroidConfig.CodeMod.appendContentsInsideDeclarationBlock(
                mod.modResults.contents,
                'defaultConfig',
                '    resourceConfigurations += ["zh-rTW", "zh-rHK"]\n    ',
            );
        return mod;
    });

export default withLibrariesChinese;
