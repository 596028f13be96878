import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TextStore } from './textStore';

// Android cannot read back a value over about 2 MB, and a character takes up to 3 bytes.
const PIECE_LENGTH = 500_000;

/**
 * Holds a text in pieces. The key itself lists the pieces and is written last, so a write that is
 * cut short leaves the earlier text whole.
 */
export const largeStore: TextStore = {
  async read(key) {
    const keys = await piecesOf(key);
    if (keys.length === 0) return null;
    const pieces = await Promise.all(keys.map(piece => AsyncStorage.getItem(piece)));
    return pieces.includes(null) ? null : pieces.join('');
  },

  async write(key, text) {
    const current = await piecesOf(key);
    await removePiecesExcept(key, current);
    const side = current[0] === `${key}/a0` ? 'b' : 'a';
    const written: string[] = [];
    try {
      for (const piece of split(text)) {
        const pieceKey = `${key}/${side}${written.length}`;
        await AsyncStorage.setItem(pieceKey, piece);
        written.push(pieceKey);
      }
    } catch (error) {
      // On a full disk, favourites need the room more.
      await removePiecesExcept(key, current);
      throw error;
    }
    await AsyncStorage.setItem(key, written.join('\n'));
    await removePiecesExcept(key, written);
  },
};

async function piecesOf(key: string): Promise<string[]> {
  return (await AsyncStorage.getItem(key))?.split('\n') ?? [];
}

async function removePiecesExcept(key: string, kept: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const unused = keys.filter(other => other.startsWith(`${key}/`) && !kept.includes(other));
  if (unused.length > 0) await AsyncStorage.multiRemove(unused);
}

function split(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    // Half an emoji does not survive being stored as UTF-8.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}
