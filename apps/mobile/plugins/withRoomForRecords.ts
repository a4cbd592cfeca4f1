import {
    AndroidConfig,
    withGradleProperties,
    type ConfigPlugin,
} from 'expo/config-plugins';

/** Android's AsyncStorage otherwise stops at 6 MB. */
const withRoomForRecords: ConfigPlugin = (base) =>
    withGradleProperties(base, (mod) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            '256',
        );
        return mod;
    });

export default withRoomForRecords;
