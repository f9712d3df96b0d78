import type { LinkOpener } from '../../src/platform/LinkOpener';
import { showSystemDialog } from './systemDialog';

async function showDestination(title: string, message: string): Promise<void> {
  await showSystemDialog({ title, message, buttonLabels: ['Close'], isModal: true });
}

export const linkOpener: LinkOpener = {
  async openExternalUrl(url) {
    await showDestination('A phone opens its dialer or mail app here', url);
    return true;
  },
  openWebPage: (url) => Promise.resolve(window.open(url, '_blank') !== null),
  openAppSettings: () => showDestination('A phone opens its settings here', 'Settings › Mastlight'),
  isOnline: () => Promise.resolve(navigator.onLine),
};
