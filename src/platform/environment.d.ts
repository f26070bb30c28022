declare namespace NodeJS {
  /** Expo inlines these variables into the bundle at build time. */
  interface ProcessEnv {
    EXPO_PUBLIC_SYNC_URL?: string;
  }
}
