import { Platform } from 'react-native';

/** Defines the suite only in the Jest project for `platform`. */
export const describeOnPlatform = (platform, defineTests) => {
    if (Platform.OS === platform) {
        describe(`on ${platform}`, defineTests);
    }
};
