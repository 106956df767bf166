/** The phone's side of picking, shrinking and keeping photos, against stand-ins for the libraries. */
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openPhotoFiles } from './photoFiles';
import { pickPhotos } from './photoPicker';
import { shrinkPhoto } from './photoShrinking';

const mockDisk = new Map();

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn((source, { maxWidth }) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        async saveAsync() {
          mockDisk.set('cache/shrunk', new Uint8Array(maxWidth));
          return { uri: 'cache/shrunk' };
        },
      }),
    })),
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    paths = () => [...mockDisk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.paths().length > 0;
    }
    list = () => this.paths().map((path) => new Entry(path));
    delete = () => this.paths().forEach((path) => mockDisk.delete(path));
    create = () => mockDisk.set(this.uri, new Uint8Array());
    write = async (bytes) => mockDisk.set(this.uri, bytes);
    arrayBuffer = async () => mockDisk.get(this.uri).buffer;
    async move({ uri }) {
      mockDisk.set(uri, mockDisk.get(this.uri));
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'document', cache: 'cache' } };
});

beforeEach(() => mockDisk.clear());

test('a refused camera says so, and a closed one adds nothing', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(pickPhotos('camera', 10)).rejects.toMatchObject({ code: 'camera_refused' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await pickPhotos('camera', 10)).toEqual([]);
});

test("shrinking bounds both sides, and leaves neither the picker's copy nor its own", async () => {
  mockDisk.set('cache/picked', new Uint8Array(9));
  const { picture, thumbnail } = await shrinkPhoto({ uri: 'cache/picked' });
  expect([picture.byteLength, thumbnail.byteLength]).toEqual([1600, 480]);
  const bounds = { maxWidth: 1600, maxHeight: 1600 };
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('cache/picked', bounds);
  expect([...mockDisk.keys()]).toEqual([]);
});

test("an unsent picture is kept out of the cache, and a wipe spares another user's", async () => {
  const [mine, other] = ['a', 'b'].map((user) => openPhotoFiles(`https%3A%2F%2Fhost/${user}`));
  const bytes = new Uint8Array([1, 2]).buffer;
  await mine.write('unsent', 'one', bytes);
  await mine.write('thumbnail', 'one', bytes);
  await other.write('thumbnail', 'two', bytes);
  expect(await mine.address('unsent', 'one')).toMatch(/^document\//);
  expect(await mine.address('thumbnail', 'one')).toMatch(/^cache\//);
  expect(await mine.ids('thumbnail')).toEqual(['one']);
  await mine.wipe();
  expect([await mine.read('unsent', 'one'), await mine.ids('thumbnail')]).toEqual([undefined, []]);
  expect(await other.read('thumbnail', 'two')).toBe(bytes);
});
