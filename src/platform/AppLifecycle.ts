/** `inactive` is the iOS state during the app switcher and system prompts. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** The version that the stores show, for example `1.0.0`. */
  readonly appVersion: string;
  hideSplashScreen(): void;
  /** Blanks the app switcher's preview on Android, which captures it before a cover can be drawn. */
  setAppSwitcherHidden(isHidden: boolean): void;
  /** True when the time zone has changed in a way that `Date` follows only after `restartApp`. */
  isRestartRequired(): boolean;
  /** Starts a new JavaScript runtime. Whatever is not stored is lost. */
  restartApp(): void;
  /** Returns the unsubscribe function. */
  subscribeToStatus(listener: (status: AppStatus) => void): () => void;
}
