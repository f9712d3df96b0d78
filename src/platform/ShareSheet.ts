export interface ShareRequest {
  /** A `FileStore` path. Its file name is the one that the recipient sees. */
  path: string;
  mimeType: string;
  title: string;
}

export interface ShareSheet {
  /** `closed` does not mean that the file was sent: the system reports a cancel in the same way. */
  shareFile(request: ShareRequest): Promise<'closed' | 'unavailable'>;
  /** Shows the file in Quick Look on iOS, or in another app on Android. Resolves once it is shown. */
  previewFile(request: ShareRequest): Promise<'opened' | 'unavailable'>;
}
