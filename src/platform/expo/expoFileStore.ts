import { File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError } from '../errors';
import type { FileReader, FileStore, FileWriter } from '../FileStore';
import { isStorageFull, runFileWrite } from './nativeErrors';
import { getPrivateDirectory } from './privateDirectory';
import { deleteIfExists, FILES_DIRECTORY_NAME, getPrivateFile, prepareOutputFile } from './privateFiles';
import { runAsPromise } from './runAsPromise';

function getFileSize(path: string): number | null {
  const file = getPrivateFile(path);
  return file.exists ? file.size : null;
}

function openReader(path: string): FileReader {
  const handle = getPrivateFile(path).open(FileMode.ReadOnly);
  return {
    readChunk: (maxByteCount) => handle.readBytes(maxByteCount),
    close: () => runAsPromise(() => handle.close()),
  };
}

function openWriter(path: string): FileWriter {
  const file = prepareOutputFile(path);
  // On iOS, `open` throws for a missing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeChunk: (bytes) => runFileWrite(() => handle.writeBytes(bytes), bytes.byteLength),
    close: () => runFileWrite(() => handle.close()),
  };
}

async function appendBase64(path: string, base64: string): Promise<void> {
  // On a full disk the iOS append raises an Objective-C exception, which Swift cannot catch.
  if (isStorageFull(base64.length)) {
    throw new StorageFullError(`appending to ${path} needs ${base64.length} bytes of free space`);
  }
  await runFileWrite(() => getPrivateFile(path).write(base64, { encoding: 'base64', append: true }));
}

export const expoFileStore: FileStore = {
  getUri: (path) => getPrivateFile(path).uri,
  getSize: (path) => runAsPromise(() => getFileSize(path)),
  getFreeByteCount: () => runAsPromise(() => Paths.availableDiskSpace),

  async copyFile(sourceUri, path) {
    const sourceFile = new File(sourceUri);
    await runFileWrite(() => sourceFile.copy(prepareOutputFile(path), { overwrite: true }), sourceFile.size);
  },

  readBase64: (path) => getPrivateFile(path).base64(),
  writeBase64: (path, base64) =>
    runFileWrite(() => prepareOutputFile(path).write(base64, { encoding: 'base64' }), base64.length),
  appendBase64,
  openReader: (path) => runAsPromise(() => openReader(path)),
  openWriter: (path) => runFileWrite(() => openWriter(path)),
  deleteFile: (path) => runAsPromise(() => deleteIfExists(getPrivateFile(path))),
  deleteDirectory: (path) =>
    runAsPromise(() => deleteIfExists(getPrivateDirectory(FILES_DIRECTORY_NAME, path))),
};
