import { Platform } from 'react-native';

/** For test/integration and test/platform, which run for both platforms. */
export const testOnAndroid = Platform.OS === 'android' ? test : () => undefined;
