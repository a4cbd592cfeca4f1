const { existsSync } = require('node:fs');

const hasFirebase = ['google-services.json', 'GoogleService-Info.plist'].every(
    (name) => existsSync(`${__dirname}/${name}`),
);
const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native code does not start without Google's service files.
module.exports = {
    dependencies: hasFirebase
        ? {}
        : {
              '@react-native-firebase/app': unlinked,
              '@react-native-firebase/crashlytics': unlinked,
          },
};
