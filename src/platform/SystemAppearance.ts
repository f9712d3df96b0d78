export interface SystemTheme {
  /** `system` follows the device setting. */
  colorScheme: 'system' | 'light' | 'dark';
  backgroundColor: string;
}

export interface SystemAppearance {
  /** Themes what the system draws: the root view, keyboards and native pickers. */
  applyTheme(theme: SystemTheme): void;
}
