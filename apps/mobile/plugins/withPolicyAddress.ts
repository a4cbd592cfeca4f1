import {
    AndroidConfig,
    withStringsXml,
    type ConfigPlugin,
} from 'expo/config-plugins';

/** For modules/health-policy. It replaces the Health Connect library's plugin, which only opens the app. */
const withPolicyAddress: ConfigPlugin<string> = (base, address) =>
    withStringsXml(base, (mod) => {
        mod.modResults = AndroidConfig.Strings.setStringItem(
            [
                {
                    $: { name: 'privacy_policy_url', translatable: 'false' },
                    _: address,
                },
            ],
            mod.modResults,
        );
        return mod;
    });

export default withPolicyAddress;
