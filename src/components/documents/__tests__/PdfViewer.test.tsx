import { act, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../../test/createTestDevice';
import { encodeFakePdf } from '../../../../test/documentFiles';
import { pressControl } from '../../../../test/renderApp';
import { renderComponent } from '../../../../test/renderComponent';
import { CHUNK_LENGTH, OPEN_TIMEOUT_MS } from '../../../hooks/documents/usePdfViewer';
import { PdfViewer } from '../PdfViewer';

const PATH = 'attachments/scan.pdf';

async function renderViewer(content: Buffer | null, device = createTestDevice()) {
  const onOpenInSystemViewer = jest.fn();
  if (content) await device.fileStore.writeBase64(PATH, content.toString('base64'));
  await renderComponent(<PdfViewer path={PATH} title="Scan" onOpenInSystemViewer={onOpenInSystemViewer} />, {
    device,
  });
  return { device, onOpenInSystemViewer };
}

afterEach(() => {
  jest.useRealTimers();
});

describe('PdfViewer', () => {
  it('sends a file of several chunks to its end', async () => {
    await renderViewer(Buffer.concat([Buffer.alloc(2 * CHUNK_LENGTH), encodeFakePdf(7)]));

    expect(await screen.findByText('1 of 7')).toBeOnTheScreen();
  });

  it('turns the page by a button', async () => {
    await renderViewer(encodeFakePdf(2));

    await pressControl('Next page');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('disables Zoom out at the smallest zoom', async () => {
    await renderViewer(encodeFakePdf());

    await pressControl('Zoom out');
    await pressControl('Zoom out');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('offers the system viewer when the web view is too old', async () => {
    const { onOpenInSystemViewer } = await renderViewer(encodeFakePdf('unsupported'));

    await pressControl('Open in the device’s viewer');

    expect(onOpenInSystemViewer).toHaveBeenCalledTimes(1);
  });

  it('reads a missing file again on a retry', async () => {
    const { device } = await renderViewer(null);
    await screen.findByText('Its file is missing or damaged.');
    await device.fileStore.writeBase64(PATH, encodeFakePdf(3).toString('base64'));

    await pressControl('Try again');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('stops waiting for a file that never opens', async () => {
    jest.useFakeTimers();
    const device = createTestDevice();
    jest.spyOn(device.fileStore, 'readBase64').mockReturnValue(new Promise(() => undefined));
    await renderViewer(null, device);

    await act(() => jest.advanceTimersByTime(OPEN_TIMEOUT_MS));

    expect(screen.getByText('The viewer stopped')).toBeOnTheScreen();
  });
});
