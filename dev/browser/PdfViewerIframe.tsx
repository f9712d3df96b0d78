import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import pageModule from '../../assets/generated/pdf-viewer.html';
import type { PdfViewerFrameProps } from '../../src/platform/DeviceComponents';

/** What react-native-webview defines. It precedes the page's content security policy, which would block it. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

async function fetchPage(): Promise<string> {
  const response = await fetch(Asset.fromModule(pageModule).uri);
  if (!response.ok) throw new Error(`The viewer page was answered with status ${response.status}`);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

/** Shows the same page as the phone's web view. */
export function PdfViewerIframe({
  ref,
  accessibilityLabel,
  onMessage,
  onCrash,
}: PdfViewerFrameProps): ReactElement | null {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));
  useEffect(() => {
    fetchPage().then(setHtml, onCrash);
  }, [onCrash]);
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === iframeRef.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  if (html === null) return null;
  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={html}
      // The browser draws an opaque background when the two documents' colour schemes differ.
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0, colorScheme: 'normal' }}
    />
  );
}
