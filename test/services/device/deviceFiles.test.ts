import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceFiles } from '../../../src/services/device/deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE_SIZE = { width: 1080, height: 1350 };

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function shareCsv(text) {
  return deviceFiles.shareText({ fileName: 'table.csv', mimeType: 'text/csv', text });
}

it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'turns the capture %s into a URI',
  async (path) => {
    captureRef.mockResolvedValue(path);

    expect(await deviceFiles.captureImage({}, IMAGE_SIZE)).toBe('file:///tmp/card.png');
  },
);

it('asks for the capture in the platform’s unit', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue('/tmp/card.png');

  await deviceFiles.captureImage({}, IMAGE_SIZE);

  const expectedSize = Platform.select({ ios: { width: 360, height: 450 }, android: IMAGE_SIZE });
  expect(captureRef).toHaveBeenLastCalledWith({}, expectedSize);
});

it('shares a capture under the given name', async () => {
  await deviceFiles.shareImage(createCacheFile('capture.png', 'image').uri, 'plan.png');

  expect(getSharedFile()).toMatchObject({ name: 'plan.png', exists: true });
});

it('replaces an earlier export of the same name', async () => {
  await shareCsv('first export');

  await shareCsv('second');

  expect(await getSharedFile().text()).toBe('second');
});

it('clears the exports', async () => {
  await shareCsv('text');

  await deviceFiles.clearCachedFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('reads a picked file', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: createCacheFile('picked.json', '{}').uri }],
  });

  const file = await deviceFiles.pickTextFile();

  expect(await file.readText()).toBe('{}');
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickTextFile()).toBeNull();
});
