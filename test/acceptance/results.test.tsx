import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../renderApp';

it('8. lists a new tryptase result with its date and comment', async () => {
  const { user } = await renderApp();
  await openTab('Health');
  await openTab('Results');
  await pressControl('Add result');

  await pressControl('Tryptase');
  await user.type(screen.getByLabelText('Value'), '12.5');
  await pressControl('µg/L');
  await user.paste(screen.getByLabelText('Comment'), 'Calm week');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Tryptase, 10 Jan 2027 · Calm week, 12.5 µg/L' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('10 Jan 2027 · Calm week')).toBeOnTheScreen();
});
