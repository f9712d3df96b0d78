import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfViewerFrameProps } from '../../src/platform/DeviceComponents';
import type {
  PdfFailure,
  PdfPosition,
  PdfViewerCommand,
  PdfViewerEvent,
} from '../../src/platform/pdfViewerProtocol';

/** Answers like the viewer page, for files from `encodeFakePdf`. e2e/pdfViewer.spec.ts tests the real page. */
export function FakePdfViewerFrame({
  ref,
  accessibilityLabel,
  onMessage,
}: PdfViewerFrameProps): ReactElement {
  const chunksRef = useRef<Buffer[]>([]);
  const positionRef = useRef<PdfPosition>({ pageNumber: 1, pageCount: 1, zoom: 1 });

  function changePosition(changes: Partial<PdfPosition>): PdfViewerEvent {
    positionRef.current = { ...positionRef.current, ...changes };
    return { type: 'positionChanged', position: positionRef.current };
  }

  function openDocument(): PdfViewerEvent {
    const content = Buffer.concat(chunksRef.current).toString('latin1');
    const failure = /failure (\w+)/.exec(content)?.[1] as PdfFailure | undefined;
    if (failure) return { type: 'failed', failure };
    return changePosition({ pageCount: Number(/pages (\d+)/.exec(content)?.[1] ?? 1) });
  }

  function runCommand(command: PdfViewerCommand): PdfViewerEvent {
    switch (command.type) {
      case 'appendChunk':
        chunksRef.current.push(Buffer.from(command.base64, 'base64'));
        return { type: 'chunkRequested', chunkIndex: chunksRef.current.length };
      case 'openDocument':
        return openDocument();
      case 'multiplyZoom':
        return changePosition({ zoom: positionRef.current.zoom * command.factor });
      case 'showPage':
        return changePosition({ pageNumber: command.pageNumber });
    }
  }

  useImperativeHandle(ref, () => ({
    postMessage: (message) => onMessage(JSON.stringify(runCommand(JSON.parse(message)))),
  }));
  const requestFirstChunk = useEffectEvent(() =>
    onMessage(JSON.stringify({ type: 'chunkRequested', chunkIndex: 0 })),
  );
  useEffect(() => requestFirstChunk(), []);

  return <View testID="pdf-viewer" aria-label={accessibilityLabel} />;
}
