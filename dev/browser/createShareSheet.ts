import type { ShareSheet } from '../../src/platform/ShareSheet';
import type { BlobStore } from './BlobStore';
import { downloadFile } from './fileDialogs';

export function createShareSheet(blobStore: BlobStore): ShareSheet {
  return {
    shareFile({ path }) {
      downloadFile(blobStore, path);
      return Promise.resolve('closed');
    },
    previewFile({ path }) {
      downloadFile(blobStore, path);
      return Promise.resolve('opened');
    },
  };
}
