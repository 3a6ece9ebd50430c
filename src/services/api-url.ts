import Constants from 'expo-constants';

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('extra.apiUrl is missing: set the API_URL environment variable at build time.');
  }
  return apiUrl;
}
