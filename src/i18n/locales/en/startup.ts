export const startup = {
  failures: {
    encryptionUnavailable: {
      title: 'This copy of Mastlight can’t encrypt',
      message:
        'Your journal is never stored without encryption, so nothing was opened or written. Install the current release of Mastlight.',
    },
    keyStoreFailed: {
      title: 'Your journal couldn’t be unlocked',
      message:
        'This device didn’t hand over the key to your journal. Nothing was lost. Unlock or restart the device, then try again.',
    },
    keyLost: {
      title: 'The key to your journal is missing',
      message:
        'Your journal is still here, but can’t be read without its key. Nothing was changed. Restart the device and try again, or restore a backup.',
    },
    databaseUnreadable: {
      title: 'Your journal can’t be read',
      message:
        'Its file seems to be damaged. Nothing was changed. Restart the device and try again, or restore a backup.',
    },
    newerSchema: {
      title: 'Update the app first',
      message:
        'Your journal was saved by a newer version of Mastlight. Nothing was changed, and it opens again after the update.',
    },
    storageFull: {
      title: 'This device is out of space',
      message: 'Nothing was lost. Free up some space, then try again.',
    },
    eraseFailed: {
      title: 'Not everything could be erased',
      message: 'Some of your data may still be on this device. Try again to finish erasing it.',
    },
    unexpected: {
      title: 'Your journal couldn’t be opened',
      message: 'Nothing was changed. Try again, and restart the device if this keeps happening.',
    },
  },
  stillFailing: 'That didn’t work yet. Nothing was changed.',
  restoreBackup: 'Restore from a backup',
  startOver: 'Start a new journal',
  resetTitle: 'Remove the unreadable journal?',
  resetMessage: 'It will be deleted from this device for good, with its photos and documents.',
  restoreMessage:
    'Your backup is complete and can be restored. To make room for it, the unreadable journal will be deleted from this device for good, with its photos and documents.',
  resetConfirm: 'Remove and continue',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is safe. Try again to go back to your journal.',
};
