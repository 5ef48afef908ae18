import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { LocalFile, LocalFiles } from '@/ports/files';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** The statement's 14 mm. iOS takes its margins from this option, and Android from `@page`. */
const MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Under the cache directory, which neither iCloud nor Android backs up. */
const FILES_DIRECTORY_NAME = 'larkshift-files';
const SHARE_DIRECTORY_NAME = 'larkshift-share';

/** Where the Expo modules put picked, re-encoded and printed files. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

function createCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function toLocalFile(file: File, mimeType = file.type): LocalFile {
  return { uri: file.uri, name: file.name, mimeType, sizeBytes: file.size };
}

/** Replaces the characters that a file system or a file URI reserves, and keeps the extension. */
function toSafeFileName(displayName: string): string {
  const safeName = displayName.replace(/[\\/:*?"<>|%#[\]{}^`\n\r\t]/g, '-').replace(/^\.+/, '');
  return safeName.replace(/^(.{80}).+(\.\w+)$/u, '$1$2');
}

/** On iOS, createFile throws if `name` exists. Android's document provider adds a suffix itself. */
function findUnusedFileName(directory: Directory, name: string): string {
  if (Platform.OS !== 'ios') return name;
  let unusedName = name;
  for (let copyNumber = 2; new File(directory, unusedName).exists; copyNumber += 1) {
    unusedName = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && /cancel/i.test(error.message);
}

let isShareSheetOpen = false;

export const localFiles: LocalFiles = {
  async writeFile({ name, mimeType, base64 }) {
    const directory = createCacheDirectory(FILES_DIRECTORY_NAME);
    // A write that is interrupted must not leave a partial file under the final name.
    const file = new File(directory, `${name}.partial`);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await file.move(new File(directory, name), { overwrite: true });
    return toLocalFile(new File(directory, name), mimeType);
  },

  async findFile(name) {
    const file = new File(Paths.cache, FILES_DIRECTORY_NAME, name);
    return file.exists ? toLocalFile(file) : null;
  },

  deleteFile: async (name) => deleteIfExists(new File(Paths.cache, FILES_DIRECTORY_NAME, name)),

  async deleteAllFiles() {
    for (const name of [FILES_DIRECTORY_NAME, SHARE_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },

  readBase64: ({ uri }) => new File(uri).base64(),

  async renderPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
    return toLocalFile(new File(uri), 'application/pdf');
  },

  async shareFile({ uri, mimeType }, displayName) {
    // expo-sharing throws on a concurrent call.
    if (isShareSheetOpen) return;
    isShareSheetOpen = true;
    try {
      // The receiving app may read the copy after the sheet closes, so it stays until the next share.
      deleteIfExists(new Directory(Paths.cache, SHARE_DIRECTORY_NAME));
      const copy = new File(
        createCacheDirectory(SHARE_DIRECTORY_NAME),
        toSafeFileName(displayName),
      );
      await new File(uri).copy(copy);
      await shareAsync(copy.uri, { mimeType });
    } finally {
      isShareSheetOpen = false;
    }
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async downloadFile({ uri, mimeType }, displayName) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      const bytes = await new File(uri).bytes();
      const name = findUnusedFileName(directory, toSafeFileName(displayName));
      directory.createFile(name, mimeType).write(bytes);
      return true;
    } catch (error) {
      if (isPickerCancellation(error)) return false;
      throw error;
    }
  },
};
