import {createMemoryStorage} from '../jest/memoryStorage';
import {readChunked, writeChunked} from './chunkedStorage';

const LARGE_VALUE = JSON.stringify('咖'.repeat(1_200_000));

test("a large value is stored in rows below Android's 2 MB limit", async () => {
  const storage = createMemoryStorage();

  await writeChunked(storage, 'key', LARGE_VALUE);

  const rowSizes = [...storage.rows.values()].map(row =>
    Buffer.byteLength(row),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
  expect((await readChunked(storage, 'key')) === LARGE_VALUE).toBe(true);
});

test('a value survives storage as UTF-8 when a chunk would end inside an emoji', async () => {
  const storage = createMemoryStorage();
  const value = JSON.stringify('🍰'.repeat(400_000));

  await writeChunked(storage, 'key', value);
  storage.rows.forEach((row, key) =>
    storage.rows.set(key, Buffer.from(row).toString()),
  );

  expect((await readChunked(storage, 'key')) === value).toBe(true);
});

test('an interrupted write leaves the previous value', async () => {
  const storage = createMemoryStorage();
  await writeChunked(storage, 'key', LARGE_VALUE);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(
    writeChunked(storage, 'key', JSON.stringify('x'.repeat(1_200_000))),
  ).rejects.toThrow('disk full');

  expect((await readChunked(storage, 'key')) === LARGE_VALUE).toBe(true);
});

test('a small value removes the chunks of the previous one', async () => {
  const storage = createMemoryStorage();
  await writeChunked(storage, 'key', LARGE_VALUE);

  await writeChunked(storage, 'key', '[]');

  expect([...storage.rows]).toEqual([['key', '[]']]);
});
