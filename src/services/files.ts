import type { View } from 'react-native';
import type { TextFile } from '../lib/backup/backupFile';

export interface PixelSize {
  width: number;
  height: number;
}

export interface TextExport {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The share sheet resolves alike whether the user shares or cancels. */
export interface Files {
  /** Resolves with the URI of a PNG. */
  captureImage(view: View, size: PixelSize): Promise<string>;
  shareImage(uri: string, fileName: string): Promise<void>;
  shareText(file: TextExport): Promise<void>;
  /** Resolves with null if the user cancels. */
  pickTextFile(): Promise<TextFile | null>;
  clearCachedFiles(): Promise<void>;
}
