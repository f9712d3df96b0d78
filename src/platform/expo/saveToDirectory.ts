import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasErrorCode, runFileWrite } from './nativeErrors';
import { deleteIfExists, getPrivateFile } from './privateFiles';

const CHUNK_BYTE_COUNT = 1024 * 1024;
/** Android 9 has no type for `.json`. The default, `text/plain`, would make the provider append `.txt`. */
const FALLBACK_MIME_TYPE = 'application/octet-stream';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // A cancel is a rejection, with one code on iOS and another on Android.
    if (hasErrorCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
}

/** Creates an empty file named like `sourceFile`, with a number when that name is in use. */
function createUniqueFile(directory: Directory, sourceFile: File): File {
  const { name, extension, type } = sourceFile;
  if (Platform.OS === 'android') {
    // A document's URI cannot be derived from its name; the provider numbers a duplicate itself.
    return directory.createFile(name, type || FALLBACK_MIME_TYPE);
  }
  const baseName = name.slice(0, name.length - extension.length);
  let file = new File(directory, name);
  for (let copyNumber = 1; file.exists; copyNumber += 1) {
    file = new File(directory, `${baseName} (${copyNumber})${extension}`);
  }
  file.create();
  return file;
}

/** `File.copy` cannot fill an Android document: it deletes an existing destination, and its URI with it. */
async function copyContent(sourceFile: File, outputFile: File): Promise<void> {
  const reader = sourceFile.open(FileMode.ReadOnly);
  try {
    const writer = outputFile.open(FileMode.WriteOnly);
    try {
      let chunk = await reader.readBytes(CHUNK_BYTE_COUNT);
      while (chunk.length > 0) {
        await writer.writeBytes(chunk);
        chunk = await reader.readBytes(CHUNK_BYTE_COUNT);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

async function saveFile(directory: Directory, sourceFile: File): Promise<void> {
  const outputFile = createUniqueFile(directory, sourceFile);
  try {
    await copyContent(sourceFile, outputFile);
  } catch (error) {
    // A truncated file would look like a complete backup.
    deleteIfExists(outputFile);
    throw error;
  }
}

export async function saveToDirectory(paths: readonly string[]): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (directory === null) {
    return 'cancelled';
  }
  for (const sourceFile of paths.map(getPrivateFile)) {
    await runFileWrite(() => saveFile(directory, sourceFile), sourceFile.size);
  }
  return 'saved';
}
