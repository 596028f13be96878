import { Platform } from 'react-native';

const LOCAL_SERVER = 'http://localhost:3000';

/** Without a trailing slash. The web build talks to the server that it came from. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  return configured || (Platform.OS === 'web' ? window.location.origin : LOCAL_SERVER);
}

/** The server names its own pages and pictures by path. */
export function absoluteUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? serverAddress() + pathOrUrl : pathOrUrl;
}
