import type { PdfViewerCommand, PdfViewerEvent } from '../src/platform/pdfViewerProtocol';

/** Defined by react-native-webview. */
declare const ReactNativeWebView: { postMessage(message: string): void };

export function postEvent(event: PdfViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(listener: (command: PdfViewerCommand) => void): void {
  // iOS dispatches on `window` and Android on `document`. The capture phase on `window` sees both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => listener(JSON.parse(data) as PdfViewerCommand),
    { capture: true },
  );
}
