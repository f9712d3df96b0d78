/** A file or database write failed because the device has no free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The build lacks SQLCipher, so the database would be plaintext. */
export class EncryptionUnavailableError extends Error {
  override name = 'EncryptionUnavailableError';
}

/** The database file is corrupt or the key does not match; SQLCipher cannot tell the two apart. */
export class DatabaseUnreadableError extends Error {
  override name = 'DatabaseUnreadableError';
}

/** The source file cannot be decoded as an image. */
export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';
}
