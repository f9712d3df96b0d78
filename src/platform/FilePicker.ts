export interface PickedFile {
  uri: string;
  name: string;
  /** Measured on the file itself; null when its provider gives no size. */
  sizeBytes: number | null;
}

/** The system's file dialogs. Read a picked file with `FileStore.copyFile`, then release it. */
export interface FilePicker {
  /** Offers PDFs and images. Resolves to null when cancelled. */
  pickDocument(): Promise<PickedFile | null>;
  /** Offers every file type, with multiple selection. Resolves to an empty array when cancelled. */
  pickBackupFiles(): Promise<PickedFile[]>;
  /** Deletes the picker's own copy, if it made one. The user's original is never touched. */
  releaseFile(file: PickedFile): Promise<void>;
  /** Asks for a directory and copies the `FileStore` paths into it, without replacing any file. */
  saveToDirectory(paths: readonly string[]): Promise<'saved' | 'cancelled'>;
}
