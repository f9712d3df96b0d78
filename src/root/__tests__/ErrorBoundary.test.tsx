import { screen } from '@testing-library/react-native';
import { buildObservation } from '../../../test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';

/** The Journal stays mounted and usable, and the emergency card throws while it renders. */
jest.mock('../../screens/health/EmergencyCardScreen', () => ({
  EmergencyCardScreen() {
    throw new Error('render failed');
  },
}));

async function openFailingScreen(): Promise<void> {
  await renderApp({ records: { observations: [buildObservation({ severity: 6 })] } });
  await pressControl('Emergency card');
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('replaces a screen that throws with an explanation', async () => {
  await openFailingScreen();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to the saved journal on a retry', async () => {
  await openFailingScreen();

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: /^Severity 6, Flushing/ })).toBeOnTheScreen();
});
