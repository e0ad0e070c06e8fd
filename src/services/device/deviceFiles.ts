import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Files } from '../files';

const EXPORT_DIRECTORY = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY = 'DocumentPicker';

// Messaging apps and file managers label a .json file with any of these types.
const BACKUP_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

function prepareExportFile(fileName: string): File {
  new Directory(Paths.cache, EXPORT_DIRECTORY).create({ idempotent: true });
  const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
  if (file.exists) file.delete();
  return file;
}

export const deviceFiles: Files = {
  async captureImage(view, { width, height }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view, { width: width / scale, height: height / scale });
    // It returns a bare path on iOS and a URI on Android.
    return path.startsWith('/') ? `file://${path}` : path;
  },

  async shareImage(uri, fileName) {
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async shareText({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickTextFile() {
    const asset = (await getDocumentAsync({ type: BACKUP_MIME_TYPES })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async clearCachedFiles() {
    for (const name of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
