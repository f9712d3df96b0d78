import type { BlobStore } from './BlobStore';

/** Opens the browser's file dialog. Resolves to an empty array when cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadFile(blobStore: BlobStore, path: string): void {
  const link = document.createElement('a');
  // A URL of its own keeps the download valid if the app deletes the file.
  link.href = URL.createObjectURL(blobStore.getBlob(path));
  link.download = path.split('/').at(-1) ?? path;
  link.click();
}

export function releaseObjectUrl(url: string): Promise<void> {
  URL.revokeObjectURL(url);
  return Promise.resolve();
}
