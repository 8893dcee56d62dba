import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileCache } from './fileCache';

const SHEET_URL = '/files/abc.pdf';

async function openFileCache() {
  const fileCache = createDeviceFileCache('https://api.test');
  await fileCache.open();
  return fileCache;
}

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.document, 'catalogue').delete();
});

test('a stored file is found by a later launch', async () => {
  const localUri = await (await openFileCache()).download(SHEET_URL);

  expect((await openFileCache()).getLocalUri(SHEET_URL)).toBe(localUri);
});

test('a relative URL is requested from the API, once', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  const fileCache = await openFileCache();

  await fileCache.download(SHEET_URL);
  await fileCache.download(SHEET_URL);

  expect(downloadFile.mock.calls.map(([url]) => url)).toEqual(['https://api.test/files/abc.pdf']);
});

test('external URLs with the same file name are stored apart and keep their extension', async () => {
  const fileCache = await openFileCache();

  const firstUri = await fileCache.download('https://cdn.test/a/sheet.pdf?v=1');
  const secondUri = await fileCache.download('https://cdn.test/b/sheet.pdf?v=1');

  expect(firstUri).not.toBe(secondUri);
  expect(firstUri).toMatch(/\.pdf$/);
});

test('an interrupted download is not mistaken for a stored file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    await destination.write('half a file');
    throw new Error('connection reset');
  });

  await expect((await openFileCache()).download(SHEET_URL)).rejects.toThrow('connection reset');

  expect((await openFileCache()).getLocalUri(SHEET_URL)).toBeNull();
});

test('removeAllExcept deletes only the unlisted files', async () => {
  const fileCache = await openFileCache();
  const keptUri = await fileCache.download(SHEET_URL);
  const removedUri = await fileCache.download('/files/old.pdf');

  await fileCache.removeAllExcept([SHEET_URL]);

  expect([new File(keptUri).exists, new File(removedUri).exists]).toEqual([true, false]);
});
