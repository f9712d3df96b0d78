import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '../ShareSheet';
import { getPrivateFile } from './privateFiles';

export const expoShareSheet: ShareSheet = {
  async shareFile({ path, mimeType, title }) {
    if (!(await isAvailableAsync())) {
      return 'unavailable';
    }
    // iOS appends the preferred extension of a declared type: `scan.jpg` would become `scan.jpg.jpeg`.
    const typeOptions = Platform.OS === 'android' && { mimeType };
    // Without `anchor`, expo-sharing attaches the iPad popover to the bottom centre of the screen.
    await shareAsync(getPrivateFile(path).uri, { ...typeOptions, dialogTitle: title });
    return 'closed';
  },

  async previewFile({ path, mimeType, title }) {
    const file = getPrivateFile(path);
    if (!(await file.canPreview({ mimeType }))) {
      return 'unavailable';
    }
    await file.preview({ mimeType, title });
    return 'opened';
  },
};
