import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { resolveFile } from './fileStorage';
import type { DocumentService } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

const shareFile: DocumentService['shareFile'] = (path, mimeType) =>
  shareAsync(resolveFile(path).uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });

export const documents: DocumentService = {
  shareFile,

  async openPdf(path) {
    if (Platform.OS !== 'android') return shareFile(path, 'application/pdf');
    // Android's share sheet cannot display a file. The intent rejects when no viewer is installed.
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: resolveFile(path).contentUri,
        type: 'application/pdf',
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      await shareFile(path, 'application/pdf');
    }
  },

  async pickFile() {
    // No type filter: file providers label CSV files inconsistently, and the server checks them.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const content = new File(asset.uri);
    return { name: asset.name, sizeBytes: content.size, content };
  },
};
