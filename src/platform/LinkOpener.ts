export interface LinkOpener {
  /** Opens a `tel:` or `mailto:` URL. Resolves to false when no app handles it. */
  openExternalUrl(url: string): Promise<boolean>;
  /** Opens the in-app browser. Resolves to false when the device has no browser. */
  openWebPage(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Reads the connection state without sending a request. */
  isOnline(): Promise<boolean>;
}
