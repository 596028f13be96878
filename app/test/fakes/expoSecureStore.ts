/** Like the iOS keychain, this outlives the app's own storage. */
export const keychain = { values: new Map<string, string>(), isBroken: false };

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function open(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.isBroken) throw new Error('Could not decrypt the value');
  return keychain.values;
}

export const getItemAsync = async (key: string) => open(key).get(key) ?? null;
export const setItemAsync = async (key: string, value: string) => void open(key).set(key, value);
export const deleteItemAsync = async (key: string) => void open(key).delete(key);
