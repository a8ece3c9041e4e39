import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../types';

/** On Android the sheet can close before the receiving app has read the file. */
export const EXPORT_RETENTION_MS = 5 * 60_000;

export function createShareSheet(): ShareSheet {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteExports(): void {
    clearTimeout(deletionTimer);
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
  }

  // The previous process may have ended before its timer fired.
  deleteExports();

  return {
    async shareText(message) {
      await Share.share({ message });
    },

    shareImage: (uri) => Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),

    async shareJsonFile(fileName, contents) {
      deleteExports();
      const file = new File(exportDirectory, fileName);
      try {
        file.create({ intermediates: true });
        file.write(contents);
        await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } finally {
        deletionTimer = setTimeout(deleteExports, EXPORT_RETENTION_MS);
      }
    },
  };
}
