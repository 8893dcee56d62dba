import { createDeviceAttachmentStore } from './attachmentStore';
import { createDeviceMediaUploader } from './mediaUploader';

const mockFileUris = new Set<string>();
const mockUpload = jest.fn();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    name: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
      this.name = this.uri.slice(this.uri.lastIndexOf('/') + 1);
    }
  }
  class File extends Entry {
    extension = this.name.slice(this.name.lastIndexOf('.'));
    exists = mockFileUris.has(this.uri);
    upload = mockUpload;
    copy = async (target: File) => void mockFileUris.add(target.uri);
    delete = () => mockFileUris.delete(this.uri);
  }
  class Directory extends Entry {
    exists = true;
    create = jest.fn();
    list = () => [...mockFileUris].map((uri) => new File(uri));
  }
  return {
    File,
    Directory,
    Paths: { document: 'file:///documents' },
    UploadType: { MULTIPART: 1 },
  };
});

beforeEach(() => mockFileUris.clear());

test('an attachment is copied to the document directory with its extension', async () => {
  const attachments = createDeviceAttachmentStore();

  const fileName = await attachments.save('file:///cache/field.mov');

  expect(await attachments.getUri(fileName)).toMatch(/^file:\/\/\/documents\/outbox\/.+\.mov$/);
  expect(await attachments.listFileNames()).toEqual([fileName]);
});

test('a removed attachment has no URI', async () => {
  const attachments = createDeviceAttachmentStore();
  const fileName = await attachments.save('file:///cache/leaf.jpg');

  await attachments.remove(fileName);

  expect(await attachments.getUri(fileName)).toBeNull();
});

test('an upload is an authenticated multipart request that reports its progress', async () => {
  const onProgress = jest.fn();
  const { signal } = new AbortController();

  await createDeviceMediaUploader('https://api.test').upload({
    uri: 'a.jpg',
    token: 'abc',
    signal,
    onProgress,
  });

  const [url, options] = mockUpload.mock.lastCall;
  options.onProgress({ bytesSent: 25, totalBytes: 100 });
  expect(url).toBe('https://api.test/api/v1/media');
  expect(options).toMatchObject({
    uploadType: 1,
    fieldName: 'file',
    headers: { Authorization: 'Bearer abc' },
    signal,
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
