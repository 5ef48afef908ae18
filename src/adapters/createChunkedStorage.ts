import type { SecureStorage } from '@/ports/secureStorage';

/** A code point takes at most 4 bytes of UTF-8, which keeps a chunk under the 2 KB limit. */
const CHUNK_PATTERN = /[^]{1,500}/gu;

function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/**
 * Stores any key and any length of value in a SecureStorage. A write fills the unused one of two
 * slots and then switches the header, so an interrupted write leaves the previous value readable.
 */
export function createChunkedStorage(storage: SecureStorage): SecureStorage {
  async function readChunkKeys(key: string): Promise<string[]> {
    return (await storage.getItem(encodeKey(key)))?.split(',') ?? [];
  }

  return {
    async getItem(key) {
      const chunkKeys = await readChunkKeys(key);
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
      return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
    },

    async setItem(key, value) {
      const previousKeys = await readChunkKeys(key);
      const slot = previousKeys[0]?.endsWith('.a0') ? 'b' : 'a';
      const chunkKeys: string[] = [];
      for (const chunk of value.match(CHUNK_PATTERN) ?? ['']) {
        const chunkKey = `${encodeKey(key)}.${slot}${chunkKeys.length}`;
        await storage.setItem(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      await storage.setItem(encodeKey(key), chunkKeys.join(','));
      await Promise.all(previousKeys.map((chunkKey) => storage.removeItem(chunkKey)));
    },

    async removeItem(key) {
      const chunkKeys = await readChunkKeys(key);
      await storage.removeItem(encodeKey(key));
      await Promise.all(chunkKeys.map((chunkKey) => storage.removeItem(chunkKey)));
    },
  };
}
