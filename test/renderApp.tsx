import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import type { AppStatus } from '../src/platform/AppLifecycle';
import { createTestDevice, openTestServices, type TestDevice, type TestServices } from './createTestDevice';
import { createFakeComponents } from './fakes/fakeComponents';
import { seedRecords, type SeedRecords } from './seedRecords';

interface RenderAppOptions {
  device?: TestDevice;
  /** Stored before the app launches. */
  records?: SeedRecords;
}

/** Opens a second connection to the device's database, to seed or inspect it. */
export async function withServices<Value>(
  device: TestDevice,
  operation: (services: TestServices) => Promise<Value>,
): Promise<Value> {
  const services = await openTestServices(device);
  try {
    return await operation(services);
  } finally {
    await services.database.close();
  }
}

/** Launches the whole app and waits until the splash screen is gone. */
export async function renderApp({ device = createTestDevice(), records }: RenderAppOptions = {}) {
  if (records) await withServices(device, (services) => seedRecords(services, records));
  device.appLifecycle.isSplashScreenVisible = true;
  await render(<App services={device} components={createFakeComponents(Platform.OS)} />);
  await waitFor(() => expect(device.appLifecycle.isSplashScreenVisible).toBe(false));
  return { device, user: userEvent.setup() };
}

/** Ends the running app and launches it again on the same device. */
export async function relaunchApp(device: TestDevice) {
  await screen.unmount();
  return renderApp({ device });
}

/** Waits for a control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function openTab(name: string): Promise<void> {
  return pressControl(name, 'tab');
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function emitStatuses({ appLifecycle }: TestDevice, ...statuses: AppStatus[]): Promise<void> {
  for (const status of statuses) await act(async () => appLifecycle.emitStatus(status));
}
