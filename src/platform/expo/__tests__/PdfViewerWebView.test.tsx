import { render, screen } from '@testing-library/react-native';
import { useAssets, type Asset } from 'expo-asset';
import { createRef } from 'react';

import type { PdfViewerFrameHandle } from '../../DeviceComponents';
import { PdfViewerWebView } from '../PdfViewerWebView';

const PAGE_URI = 'file:///var/app/assets/pdf-viewer.html';
const mockPostMessage = jest.fn();

jest.mock('../../../../assets/generated/pdf-viewer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ useAssets: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  function WebView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return createElement('WebView', { ...props, testID: 'web-view' });
  }
  return { WebView };
});

async function renderFrame(assetError?: Error) {
  jest
    .mocked(useAssets)
    .mockReturnValue([assetError ? undefined : [{ localUri: PAGE_URI } as Asset], assetError]);
  const props = { ref: createRef<PdfViewerFrameHandle>(), onMessage: jest.fn(), onCrash: jest.fn() };
  await render(<PdfViewerWebView {...props} accessibilityLabel="Bone scan" />);
  return props;
}

function getWebViewProps() {
  return screen.getByTestId('web-view').props;
}

describe('PdfViewerWebView', () => {
  it('loads the bundled page, with read access on iOS to that file alone', async () => {
    await renderFrame();

    expect(getWebViewProps()).toMatchObject({
      source: { uri: PAGE_URI },
      allowFileAccess: true,
      allowingReadAccessToURL: PAGE_URI,
    });
  });

  it('lists every origin, so that the library opens no URL in the browser', async () => {
    await renderFrame();

    expect(getWebViewProps().originWhitelist).toEqual(['*']);
  });

  it.each([
    [PAGE_URI, true],
    ['file:///private/var/app/assets/pdf-viewer.html', true],
    ['file:///var/app/other.html', false],
    ['https://example.com/pdf-viewer.html', false],
    ['tel:112', false],
  ])('answers a navigation to %s with %s', async (url, isAllowed) => {
    await renderFrame();

    expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it('passes a message to the page', async () => {
    const { ref } = await renderFrame();

    ref.current!.postMessage('command');

    expect(mockPostMessage).toHaveBeenCalledWith('command');
  });

  it('passes a message from the page', async () => {
    const { onMessage } = await renderFrame();

    getWebViewProps().onMessage({ nativeEvent: { data: 'event' } });

    expect(onMessage).toHaveBeenCalledWith('event');
  });

  it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as a crash',
    async (eventName) => {
      const { onCrash } = await renderFrame();

      getWebViewProps()[eventName]({ nativeEvent: {} });

      expect(onCrash).toHaveBeenCalledTimes(1);
    },
  );

  it('reports a page that cannot be copied out of the app package as a crash', async () => {
    const { onCrash } = await renderFrame(new Error('No space left on device'));

    expect(onCrash).toHaveBeenCalledTimes(1);
  });
});
