import { useAssets } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import pageModule from '../../../assets/generated/pdf-viewer.html';
import type { PdfViewerFrameProps } from '../DeviceComponents';

/** The library hands a URL outside this list to the system browser without asking the app. */
const EVERY_ORIGIN = ['*'];

/** iOS reports the page's own load too, and may add `/private` to its path. */
function isSamePage(url: string, pageUri: string): boolean {
  return url.startsWith('file:') && url.endsWith(pageUri.slice(pageUri.lastIndexOf('/')));
}

export function PdfViewerWebView({
  ref,
  accessibilityLabel,
  onMessage,
  onCrash,
}: PdfViewerFrameProps): ReactElement | null {
  // With the default type argument, `undefined`, the props of `WebView` resolve to `never`.
  const webViewRef = useRef<WebView<object>>(null);
  // The page is in the app package. On Android, expo-asset copies it to the cache to give it a URI.
  const [assets, assetError] = useAssets(pageModule);
  const pageUri = assets?.[0]?.localUri;

  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }));
  useEffect(() => {
    if (assetError) onCrash();
  }, [assetError, onCrash]);

  if (!pageUri) return null;
  return (
    <WebView<object>
      ref={webViewRef}
      source={{ uri: pageUri }}
      accessibilityLabel={accessibilityLabel}
      allowFileAccess
      allowingReadAccessToURL={pageUri}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => isSamePage(url, pageUri)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      // The page scrolls and zooms by itself, and its invisible text must stay over the drawn text.
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onCrash}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
