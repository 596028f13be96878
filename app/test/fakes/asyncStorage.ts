import { Platform } from 'react-native';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/** The disk behind AsyncStorage. `beforeCall` may throw or wait, to imitate a fault. */
export const disk = {
  values: new Map<string, string>(),
  writes: [] as string[],
  beforeCall: undefined as ((call: string, key?: string) => unknown) | undefined,
  reset() {
    disk.values.clear();
    disk.writes = [];
    disk.beforeCall = undefined;
  },
};

export default {
  async getItem(key: string) {
    await disk.beforeCall?.('getItem', key);
    const value = disk.values.get(key) ?? null;
    if (Platform.OS === 'android' && value && Buffer.byteLength(value) > ANDROID_ROW_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },
  async setItem(key: string, value: string) {
    await disk.beforeCall?.('setItem', key);
    disk.writes.push(key);
    // Stored as UTF-8, which half a surrogate pair does not survive.
    disk.values.set(key, Buffer.from(value).toString());
  },
  async getAllKeys() {
    await disk.beforeCall?.('getAllKeys');
    return [...disk.values.keys()];
  },
  async multiRemove(keys: string[]) {
    await disk.beforeCall?.('multiRemove');
    for (const key of keys) disk.values.delete(key);
  },
};
