export interface ShareRequest {
  /** A `FileStore` path. Its file name is the one that the recipient sees. */
  path: string;
  mimeType: string;
  title: string;
}

export interface ShareSheet {
  /** `closed` does not mean that the file was sent: the system reports a cancel in the same way. */
  shareFile(request: ShareRequest): Promise<'closed' | 'unavailable'>;
}
