import type { AppLifecycle, AppStatus } from '../../src/platform/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  readonly appVersion = '1.0.0';
  isSplashScreenVisible = true;
  isAppSwitcherHidden = false;
  hasStaleTimeZone = false;
  restartCount = 0;
  private readonly listeners = new Set<(status: AppStatus) => void>();

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setAppSwitcherHidden(isHidden: boolean): void {
    this.isAppSwitcherHidden = isHidden;
  }

  isRestartRequired(): boolean {
    return this.hasStaleTimeZone;
  }

  restartApp(): void {
    this.hasStaleTimeZone = false;
    this.restartCount += 1;
  }

  subscribeToStatus(listener: (status: AppStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitStatus(status: AppStatus): void {
    for (const listener of [...this.listeners]) listener(status);
  }
}
