import { Share } from 'react-native';
import { installNativeModule } from '../../../jest/device';

jest.unmock('@/platform/pictureCache');

const disk = new Map<string, number>();
const picker = { launchImageLibraryAsync: jest.fn(), getDocumentAsync: jest.fn() };
const shareAsync = jest.fn();
const imageCaches = { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() };
/** The decoded pictures and drafts that have not been released. */
const inMemory = new Set<object>();

function held<Members extends object>(members: Members) {
  const object = { ...members, release: () => inMemory.delete(object) };
  inMemory.add(object);
  return object;
}

/** A picture's address names its size, as in 4000x3000.heic. */
function manipulate(uri: string) {
  let [width = NaN, height = NaN] = /(\d+)x(\d+)/.exec(uri)?.slice(1).map(Number) ?? [];
  const draft = held({
    resize(to: { width?: number; height?: number }) {
      const scale = to.width ? to.width / width : (to.height ?? NaN) / height;
      [width, height] = [width * scale, height * scale];
      return draft;
    },
    async renderAsync() {
      if (Number.isNaN(width)) throw new Error('Could not load the image');
      const name = `file:///cache/${width}x${height}`;
      return held({ width, height, saveAsync: async ({ format = '' }) => ({ uri: `${name}.${format}` }) });
    },
  }) as object;
  return draft;
}

Object.assign(globalThis, { mockDisk: disk });
installNativeModule('ExponentImagePicker', picker);
installNativeModule('ExpoDocumentPicker', picker);
installNativeModule('ExpoImageManipulator', { manipulate });
installNativeModule('ExpoSharing', { shareAsync });
installNativeModule('ExpoImage', imageCaches);

// After the native modules, which a library looks up as it is imported.
const platform = {
  ...jest.requireActual<typeof import('../pickers')>('../pickers'),
  ...jest.requireActual<typeof import('../shrinkPhoto')>('../shrinkPhoto'),
  ...jest.requireActual<typeof import('../shareFile')>('../shareFile'),
  ...jest.requireActual<typeof import('../shareText')>('../shareText'),
  ...jest.requireActual<typeof import('../pictureCache')>('../pictureCache'),
  ...jest.requireActual<typeof import('../waitingFiles')>('../waitingFiles'),
  ...jest.requireActual<typeof import('../formFile')>('../formFile'),
};

const CANCELLED = { canceled: true, assets: null };

beforeEach(() => disk.clear());

test.each([
  ['4000x3000', '2400x1800'],
  ['3000x4000', '1800x2400'],
  ['800x600', '800x600'],
])('a HEIC of %s becomes a JPEG of %s, and leaves no picture in memory', async (from, to) => {
  const photo = await platform.shrinkPhoto({ uri: `file:///${from}.heic`, name: 'IMG_1.HEIC', type: 'image/heic' });
  expect(photo).toEqual({ uri: `file:///cache/${to}.jpeg`, name: 'IMG_1.jpg', type: 'image/jpeg' });
  expect(inMemory.size).toBe(0);
});

test('a photo that the device cannot decode goes on as it is', async () => {
  const photo = { uri: 'file:///odd.tiff', name: 'odd.tiff', type: 'image/tiff' };
  expect(await platform.shrinkPhoto(photo)).toBe(photo);
  expect(inMemory.size).toBe(0);
});

test('picked photos keep their order, also where the library gives no name or type', async () => {
  const assets = [
    { uri: 'file:///10x20', fileName: null },
    { uri: 'file:///30x40', fileName: 'b.png', mimeType: 'image/png' },
  ];
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect((await platform.pickPhotos({ limit: 5 })).map(({ name }) => name)).toEqual(['photo.jpg', 'b.jpg']);
  expect(picker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5 }),
  );
});

test('a cancelled picker gives nothing', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  picker.getDocumentAsync.mockResolvedValue(CANCELLED);
  expect(await platform.pickPhotos()).toEqual([]);
  expect(await platform.pickInvoiceFiles()).toEqual([]);
  expect(await platform.pickAnyFile()).toBeUndefined();
});

test('a picked file of no known type is copied, and becomes a part with the type that Android insists on', async () => {
  picker.getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/r.ach', name: 'r.ach' }] });
  const file = await platform.pickAnyFile();
  expect(picker.getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: true }));

  const form = new (jest.requireActual('react-native/Libraries/Network/FormData').default)();
  await platform.appendFile(form, 'file', file!);
  expect(form.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/r.ach', headers: { 'content-type': 'application/octet-stream' } },
  ]);
});

test('a waiting file outlasts its original, and can be deleted twice', async () => {
  expect(await platform.waitingFileNames()).toEqual([]);
  disk.set('file:///cache/photo.jpg', 1234);
  expect(await platform.keepWaitingFile('one', 'file:///cache/photo.jpg')).toBe(1234);
  disk.delete('file:///cache/photo.jpg');
  expect(await platform.waitingFileUri('one')).toBe('file:///documents/outbox/one');
  expect(await platform.waitingFileNames()).toEqual(['one']);

  await platform.deleteWaitingFile('one');
  await platform.deleteWaitingFile('one');
  expect(await platform.waitingFileUri('one')).toBeUndefined();
  await expect(platform.keepWaitingFile('two', 'file:///cache/photo.jpg')).rejects.toThrow();
});

test('a file is shared from a local copy, again if need be, and the copy goes with the pictures', async () => {
  const file = { uri: 'https://server/api/bank-files/7', name: '../run 7.ach', type: 'text/plain' };
  await platform.shareFile(file);
  await platform.shareFile(file);
  const copy = 'file:///cache/shared/..-run-7.ach';
  expect(shareAsync).toHaveBeenLastCalledWith(copy, { mimeType: 'text/plain' });
  expect(disk.has(copy)).toBe(true);

  await platform.clearPictureCache();
  await platform.clearPictureCache();
  expect([...disk.keys()]).toEqual([]);
  expect(imageCaches.clearDiskCache).toHaveBeenCalled();
  expect(imageCaches.clearMemoryCache).toHaveBeenCalled();
});

test('a link is shared as a message, which is all that Android passes on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await platform.shareText('https://server/portal/7');
  expect([platform.canShareText(), share.mock.calls]).toEqual([true, [[{ message: 'https://server/portal/7' }]]]);
});
