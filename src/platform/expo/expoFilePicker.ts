import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../FilePicker';
import { deleteIfExists } from './privateFiles';
import { runAsPromise } from './runAsPromise';
import { saveToDirectory } from './saveToDirectory';

function toPickedFile({ uri, name, size }: DocumentPickerAsset): PickedFile {
  // Android measures 0 both for an empty file and for a provider that gives no size.
  const measuredSize = new File(uri).size;
  return { uri, name, sizeBytes: measuredSize > 0 ? measuredSize : (size ?? null) };
}

async function pickFiles(mimeTypes: string[], isMultiple: boolean): Promise<PickedFile[]> {
  // A cache copy would be made before the caller can refuse a file for its size.
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: isMultiple,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(toPickedFile);
}

function releaseFile({ uri }: PickedFile): void {
  // The iOS picker always returns a copy. The Android URI is the user's original.
  if (Platform.OS === 'ios') {
    deleteIfExists(new File(uri));
  }
}

export const expoFilePicker: FilePicker = {
  async pickDocument() {
    const [file] = await pickFiles(['application/pdf', 'image/*'], false);
    return file ?? null;
  },
  // Mail and storage apps report a JSON file under many MIME types.
  pickBackupFiles: () => pickFiles(['*/*'], true),
  releaseFile: (file) => runAsPromise(() => releaseFile(file)),
  saveToDirectory,
};
