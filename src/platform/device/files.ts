import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directory to which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export const files: FileService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ fileName, mimeType, content }) {
    // On Android the receiver may read the file after shareAsync resolves, so the next call deletes it.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);

    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async deleteCachedFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
