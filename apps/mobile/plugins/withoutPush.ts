import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Reminders are local, yet expo-notifications asks for remote push. */
const withoutPush: ConfigPlugin = (base) =>
    withEntitlementsPlist(base, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });

export default withoutPush;
