import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../ShareSheet';
import { getPrivateFile } from './privateFiles';

export const expoShareSheet: ShareSheet = {
  async shareFile({ path, mimeType, title }) {
    if (!(await isAvailableAsync())) {
      return 'unavailable';
    }
    // Without `anchor`, expo-sharing attaches the iPad popover to the bottom centre of the screen.
    await shareAsync(getPrivateFile(path).uri, { mimeType, dialogTitle: title });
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
