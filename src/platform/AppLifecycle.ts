/** `inactive` is the iOS state during the app switcher and system prompts. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** The version that the stores show, for example `1.0.0`. */
  readonly appVersion: string;
  hideSplashScreen(): void;
  /** Blanks the app switcher's preview on Android, which captures it before a cover can be drawn. */
  setAppSwitcherHidden(isHidden: boolean): void;
  /** Returns the unsubscribe function. */
  subscribeToStatus(listener: (status: AppStatus) => void): () => void;
}
