import type { LinkOpener } from '../../src/platform/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  hasConnection = true;
  hasHandler = true;
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];

  async openExternalUrl(url: string): Promise<boolean> {
    if (this.hasHandler) this.openedUrls.push(url);
    return this.hasHandler;
  }

  openWebPage(url: string): Promise<boolean> {
    return this.openExternalUrl(url);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async isOnline(): Promise<boolean> {
    return this.hasConnection;
  }
}
