export interface AppLinks {
  supportUrl: string;
  privacyUrl: string;
}

export interface AppConfig {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  links: AppLinks;
}

/** Reads the release's settings, and throws an error that names every missing one. */
export function readAppConfig(): AppConfig {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL ?? '',
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '',
  };
  const missingNames = Object.entries(settings)
    .filter(([, value]) => value === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See app/.env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    links: {
      supportUrl: settings.EXPO_PUBLIC_SUPPORT_URL,
      privacyUrl: settings.EXPO_PUBLIC_PRIVACY_URL,
    },
  };
}
