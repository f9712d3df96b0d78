import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { renderComponent } from '../../../test/renderComponent';
import { AppText } from '../../components/ui/AppText';
import { PALETTES } from '../palettes';

it('colours text with the chosen theme', async () => {
  await renderComponent(<AppText>Hives</AppText>, { theme: 'highContrast' });

  expect(screen.getByText('Hives')).toHaveStyle({ color: PALETTES.highContrast.onSurface });
});

it.each([
  ['system', 'system', PALETTES.light.background],
  ['dark', 'dark', PALETTES.dark.background],
  ['highContrast', 'dark', PALETTES.highContrast.background],
] as const)(
  'applies the %s preference to the system as the %s scheme',
  async (theme, colorScheme, backgroundColor) => {
    const applyTheme = jest.fn();
    const device = { ...createTestDevice(), systemAppearance: { applyTheme } };

    await renderComponent(<AppText>Hives</AppText>, { device, theme });

    expect(applyTheme).toHaveBeenLastCalledWith({ colorScheme, backgroundColor });
  },
);
