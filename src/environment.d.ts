/** Expo inlines these build settings into the bundle. docs/releasing.md describes them. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
    EXPO_PUBLIC_PRIVACY_CONTACT?: string;
  }
}
