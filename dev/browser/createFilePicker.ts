import type { FilePicker, PickedFile } from '../../src/platform/FilePicker';
import type { BlobStore } from './BlobStore';
import { chooseFiles, downloadFile, releaseObjectUrl } from './fileDialogs';

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

export function createFilePicker(blobStore: BlobStore): FilePicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({ accept: 'application/pdf,image/*' });
      return file ? toPickedFile(file) : null;
    },
    async pickBackupFiles() {
      const files = await chooseFiles({ multiple: true });
      return files.map(toPickedFile);
    },
    releaseFile: (file) => releaseObjectUrl(file.uri),
    saveToDirectory(paths) {
      paths.forEach((path) => downloadFile(blobStore, path));
      return Promise.resolve('saved');
    },
  };
}
