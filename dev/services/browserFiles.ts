import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, SharedFile } from '@/platform';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would pass to the share sheet. */
export const browserFiles: FileService = {
  shareText: (content) =>
    downloadFile({ fileName: 'harupum.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
  deleteCachedFiles: async () => {},
};
