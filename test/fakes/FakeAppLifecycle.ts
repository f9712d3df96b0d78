import type { AppLifecycle, AppStatus } from '../../src/platform/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  readonly appVersion = '1.0.0';
  isSplashScreenVisible = true;
  isAppSwitcherHidden = false;
  private readonly listeners = new Set<(status: AppStatus) => void>();

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setAppSwitcherHidden(isHidden: boolean): void {
    this.isAppSwitcherHidden = isHidden;
  }

  subscribeToStatus(listener: (status: AppStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitStatus(status: AppStatus): void {
    for (const listener of [...this.listeners]) listener(status);
  }
}
