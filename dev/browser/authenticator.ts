import type { Authenticator } from '../../src/platform/Authenticator';
import { showSystemDialog } from './systemDialog';

const ACCEPT_LABEL = 'Authenticate';

export const authenticator: Authenticator = {
  async authenticateOwner(promptMessage) {
    const pressedLabel = await showSystemDialog({
      title: promptMessage,
      message: 'A phone asks for a face, a fingerprint or the passcode here.',
      buttonLabels: ['Reject', ACCEPT_LABEL],
      isModal: true,
    });
    return pressedLabel === ACCEPT_LABEL ? 'authenticated' : 'rejected';
  },
};
