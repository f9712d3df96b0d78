import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { postEvent } from './bridge';

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const characters = atob(base64);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = characters.charCodeAt(index);
  return bytes;
}

/** Reads a file that buildPage.ts embedded in the page. */
function readEmbeddedFile(fileName: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(fileName);
  if (!element) throw new Error(`The page embeds no file named ${fileName}`);
  return decodeBase64(element.textContent);
}

/** Supplies the image decoders, standard fonts and character maps that pdf.js would otherwise download. */
class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return Promise.resolve(filename).then(readEmbeddedFile);
  }
}

function startWorker(): Worker {
  const source = new Blob([readEmbeddedFile('worker.js')], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(source));
  worker.addEventListener('error', () => postEvent({ type: 'failed', failure: 'crashed' }));
  return worker;
}

/** Rejects with `PasswordException` when the file needs a password, and with another error when it is damaged. */
export async function loadDocument(chunks: Uint8Array<ArrayBuffer>[]): Promise<PDFDocumentProxy> {
  GlobalWorkerOptions.workerPort = startWorker();
  const pdf = await getDocument({
    data: await new Blob(chunks).arrayBuffer(),
    BinaryDataFactory: EmbeddedDataFactory,
    useWorkerFetch: false,
    useSystemFonts: false,
  }).promise;
  await Promise.all([pdf.getPage(1), pdf.getPage(pdf.numPages)]);
  return pdf;
}
