import {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    XML,
    type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

/** From Android 12 on, `allowBackup` no longer stops a copy to a new phone. */
const withoutTransfer: ConfigPlugin = (base) => {
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map(
        (domain) => ({ $: { domain, path: '.' } }),
    );
    const withRules = withDangerousMod(base, [
        'android',
        async (mod) => {
            await XML.writeXMLAsync({
                path: join(
                    mod.modRequest.platformProjectRoot,
                    'app/src/main/res/xml/extract_nothing.xml',
                ),
                xml: {
                    'data-extraction-rules': {
                        'cloud-backup': { exclude },
                        'device-transfer': { exclude },
                    },
                },
            });
            return mod;
        },
    ]);
    return withAndroidManifest(withRules, (mod) => {
        AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[
            'android:dataExtractionRules'
        ] = '@xml/extract_nothing';
        return mod;
    });
};

export default withoutTransfer;
