import { PasswordException } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { postEvent, subscribeToCommands } from './bridge';
import { DocumentView } from './DocumentView';
import { decodeBase64, loadDocument } from './loadDocument';

const container = document.getElementById('container') as HTMLDivElement;
const chunks: Uint8Array<ArrayBuffer>[] = [];
let documentView: DocumentView | null = null;

async function openDocument(pageLabel: string): Promise<void> {
  try {
    documentView = new DocumentView(await loadDocument(chunks.splice(0)), {
      container,
      pageLabel,
      onPositionChange: (position) => postEvent({ type: 'positionChanged', position }),
    });
  } catch (error) {
    const failure = error instanceof PasswordException ? 'passwordProtected' : 'damaged';
    postEvent({ type: 'failed', failure });
  }
}

subscribeToCommands((command) => {
  switch (command.type) {
    case 'appendChunk':
      chunks.push(decodeBase64(command.base64));
      return postEvent({ type: 'chunkRequested', chunkIndex: chunks.length });
    case 'openDocument':
      return void openDocument(command.pageLabel);
    case 'multiplyZoom':
      return documentView?.multiplyZoom(command.factor);
    case 'showPage':
      return documentView?.showPage(command.pageNumber);
  }
});

document.body.dataset.viewer = 'loaded';
