import { useCallback, useEffect, useRef, useState } from 'react';
import type { PdfViewerFrameHandle, PdfViewerFrameProps } from '../../platform/DeviceComponents';
import type {
  PdfFailure,
  PdfPosition,
  PdfViewerCommand,
  PdfViewerEvent,
} from '../../platform/pdfViewerProtocol';
import { useDevice } from '../useDevice';
import { useLocalization } from '../useLocalization';

/** A web view evaluates each message as a script. A multiple of 4, so that each chunk decodes alone. */
export const CHUNK_LENGTH = 512 * 1024;
export const OPEN_TIMEOUT_MS = 60_000;

export type PdfViewerState =
  | { status: 'loading' }
  | { status: 'open'; position: PdfPosition }
  | { status: 'failed'; failure: PdfFailure };

interface PdfViewer {
  state: PdfViewerState;
  frameProps: Omit<PdfViewerFrameProps, 'accessibilityLabel'>;
  sendCommand: (command: PdfViewerCommand) => void;
}

/** Feeds the file at `path` to a `PdfViewerFrame`. A frame shows one file, so key the caller by `path`. */
export function usePdfViewer(path: string): PdfViewer {
  const { fileStore } = useDevice();
  const { pageLabel } = useLocalization().text.documents.viewer;
  const [state, setState] = useState<PdfViewerState>({ status: 'loading' });
  const frameRef = useRef<PdfViewerFrameHandle>(null);
  const base64Ref = useRef('');

  const handleCrash = useCallback(() => setState({ status: 'failed', failure: 'crashed' }), []);

  useEffect(() => {
    if (state.status !== 'loading') return;
    const timer = setTimeout(handleCrash, OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state.status, handleCrash]);

  function sendCommand(command: PdfViewerCommand): void {
    frameRef.current?.postMessage(JSON.stringify(command));
  }

  async function sendChunk(chunkIndex: number): Promise<void> {
    if (chunkIndex === 0) base64Ref.current = await fileStore.readBase64(path);
    const base64 = base64Ref.current.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH);
    if (base64 !== '') return sendCommand({ type: 'appendChunk', base64 });
    base64Ref.current = '';
    sendCommand({ type: 'openDocument', pageLabel });
  }

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as PdfViewerEvent;
    switch (event.type) {
      case 'chunkRequested':
        return void sendChunk(event.chunkIndex).catch(() =>
          setState({ status: 'failed', failure: 'damaged' }),
        );
      case 'positionChanged':
        return setState({ status: 'open', position: event.position });
      case 'failed':
        return setState({ status: 'failed', failure: event.failure });
    }
  }

  return {
    state,
    sendCommand,
    frameProps: { ref: frameRef, onMessage: handleMessage, onCrash: handleCrash },
  };
}
