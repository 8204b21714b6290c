import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Returns app.json unchanged, after refusing a release bundle that lacks an https server. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/?#]+\/?$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL without a path in a release build, but is "${apiUrl}"`,
    );
  }
  return config;
}
