import * as SecureStore from 'expo-secure-store';

const KEY = 'foyer.memberToken';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeToken(token: string | null): Promise<void> {
  return token
    ? SecureStore.setItemAsync(KEY, token, OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS);
}
