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
};
