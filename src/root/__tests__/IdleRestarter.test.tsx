import { act } from '@testing-library/react-native';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { openTab, pressControl, renderApp } from '../../../test/renderApp';
import { RESTART_CHECK_INTERVAL_MS } from '../IdleRestarter';

async function passCheckInterval(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(RESTART_CHECK_INTERVAL_MS));
}

async function changeTimeZone({ appLifecycle }: TestDevice): Promise<void> {
  appLifecycle.hasStaleTimeZone = true;
  await passCheckInterval();
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('IdleRestarter', () => {
  it('does not restart while the time zone is current', async () => {
    const { device } = await renderApp();

    await passCheckInterval();

    expect(device.appLifecycle.restartCount).toBe(0);
  });

  it('restarts on a tab after a time zone change', async () => {
    const { device } = await renderApp();

    await changeTimeZone(device);

    expect(device.appLifecycle.restartCount).toBe(1);
  });

  it('does not restart over a form', async () => {
    const { device } = await renderApp();
    await pressControl('Add first observation');

    await changeTimeZone(device);

    expect(device.appLifecycle.restartCount).toBe(0);
  });

  it('does not restart over a sheet', async () => {
    const { device } = await renderApp();
    await openTab('More');
    await pressControl(/^Language/);

    await changeTimeZone(device);

    expect(device.appLifecycle.restartCount).toBe(0);
  });

  it('does not restart during the unlock prompt', async () => {
    const device = createTestDevice();
    jest.spyOn(device.authenticator, 'authenticateOwner').mockReturnValue(new Promise(() => undefined));
    await renderApp({ device, records: { settings: { isAppLockEnabled: true } } });

    await changeTimeZone(device);

    expect(device.appLifecycle.restartCount).toBe(0);
  });

  it('does not restart in the background', async () => {
    const { device } = await renderApp();
    await act(async () => device.appLifecycle.emitStatus('background'));

    await changeTimeZone(device);

    expect(device.appLifecycle.restartCount).toBe(0);
  });
});
