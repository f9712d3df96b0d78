import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../../src/theme/palettes';
import { buildAppointment, buildObservation, buildTreatment } from '../builders';
import { openTab, pressControl, renderApp } from '../renderApp';

const HIGH_CONTRAST_COLORS: unknown[] = Object.values(PALETTES.highContrast);

/** Opens `tab` in the light theme first, so that the choice has to restyle a mounted screen. */
async function chooseHighContrast(tab: string): Promise<void> {
  await renderApp({
    records: {
      settings: { theme: 'light' },
      observations: [buildObservation({ severity: 6 })],
      treatments: [buildTreatment()],
      appointments: [buildAppointment({ title: 'Follow-up' })],
    },
  });
  await openTab(tab);
  await openTab('More');
  await pressControl('High contrast', 'radio');
  await screen.findByRole('radio', { name: 'High contrast', checked: true });
  await openTab(tab);
}

function listTextColors(): unknown[] {
  return screen.getAllByText(/\S/).flatMap(({ props }) => StyleSheet.flatten(props.style)?.color ?? []);
}

describe('12. High-contrast theme', () => {
  it.each(['Journal', 'Calendar', 'Health', 'Care', 'More'])(
    'colours all text of the %s tab',
    async (tab) => {
      await chooseHighContrast(tab);

      expect(HIGH_CONTRAST_COLORS).toEqual(expect.arrayContaining(listTextColors()));
    },
  );

  it('colours all text of a screen that opens afterwards', async () => {
    await chooseHighContrast('Journal');

    await pressControl('Add observation');

    await screen.findByRole('radio', { name: 'Severity 6' });
    expect(HIGH_CONTRAST_COLORS).toEqual(expect.arrayContaining(listTextColors()));
  });

  it('shows the severity as a number in the Journal', async () => {
    await chooseHighContrast('Journal');

    const row = await screen.findByRole('button', { name: /^Severity 6, Flushing/ });

    expect(within(row).getByText('6')).toHaveStyle({ color: PALETTES.highContrast.severityModerate });
  });
});
