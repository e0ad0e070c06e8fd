import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';
import type { Files } from '../../src/services/files';

async function downloadFile(href: string, fileName: string) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  captureImage: (view, size) => captureRef(view, { ...size, result: 'data-uri' }),
  shareImage: downloadFile,
  shareText: ({ fileName, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),

  async pickTextFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },

  async clearCachedFiles() {},
};
