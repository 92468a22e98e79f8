import type {KeyValueStorage} from '../src/services/types';

/** A UTF-16 code unit takes up to 3 bytes, and Android cannot read a row above 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const MANIFEST_PATTERN = /^chunks:([ab]):(\d+)$/;

function splitValue(value: string): string[] {
  const chunks = [];
  for (let start = 0; start < value.length; ) {
    let end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (value.codePointAt(end - 1) ?? 0) > 0xffff;
    end -= splitsSurrogatePair ? 1 : 0;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function buildChunkKeys(key: string, slot: string, count: number): string[] {
  return Array.from({length: count}, (_, index) => `${key}.${slot}${index}`);
}

function parseManifest(key: string, row: string | null) {
  const match = row?.match(MANIFEST_PATTERN);
  return match
    ? {slot: match[1], keys: buildChunkKeys(key, match[1], Number(match[2]))}
    : null;
}

export async function readChunked(
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> {
  const row = await storage.getItem(key);
  const manifest = parseManifest(key, row);
  if (!manifest) {
    return row;
  }
  const chunks = manifest.keys.map(chunkKey => storage.getItem(chunkKey));
  return (await Promise.all(chunks)).join('');
}

/**
 * Stores a JSON `value` of any size. A large value goes into the slot that the previous one
 * does not use, and the row at `key` changes last, so an interrupted write loses nothing.
 */
export async function writeChunked(
  storage: KeyValueStorage,
  key: string,
  value: string,
): Promise<void> {
  const previous = parseManifest(key, await storage.getItem(key));
  const chunks = splitValue(value);
  if (chunks.length > 1) {
    const slot = previous?.slot === 'a' ? 'b' : 'a';
    await Promise.all(
      buildChunkKeys(key, slot, chunks.length).map((chunkKey, index) =>
        storage.setItem(chunkKey, chunks[index]),
      ),
    );
    await storage.setItem(key, `chunks:${slot}:${chunks.length}`);
  } else {
    await storage.setItem(key, value);
  }
  await Promise.all(
    previous?.keys.map(chunkKey => storage.removeItem(chunkKey)) ?? [],
  );
}
