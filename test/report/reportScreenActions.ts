import { screen, userEvent } from '@testing-library/react-native';
import type { TestDevice } from '../createTestDevice';
import { openTab, pressControl, renderApp } from '../renderApp';
import type { SeedRecords } from '../seedRecords';

/** Launches the app on `records`, and waits until the Report screen has counted them. */
export async function openReportScreen(records: SeedRecords): Promise<TestDevice> {
  const { device } = await renderApp({ records });
  await openTab('More');
  await pressControl('PDF report');
  await screen.findByRole('switch', { name: /^Observations, / });
  return device;
}

/** Waits until the button is enabled. */
export async function pressSharePdf(): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: 'Share PDF', disabled: false }));
}
