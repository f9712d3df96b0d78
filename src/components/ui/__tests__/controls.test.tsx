import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../Button';
import { CheckRow } from '../CheckRow';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';

it('ignores presses on a busy Button', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('names a ListRow with one sentence', async () => {
  await renderComponent(<ListRow title="Cetirizine" subtitle="Daily" value="08:00" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Cetirizine, Daily, 08:00');
});

it('unchecks a checked CheckRow', async () => {
  const onChange = jest.fn();
  await renderComponent(<CheckRow title="Bring the scan" isChecked onChange={onChange} />);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Bring the scan', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('turns a SwitchRow on', async () => {
  const onChange = jest.fn();
  await renderComponent(<SwitchRow title="App lock" isOn={false} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('switch', { name: 'App lock', checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

it('reports the pressed segment of a SegmentedControl', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'profile', label: 'Profile' },
    { value: 'results', label: 'Results' },
  ];
  await renderComponent(<SegmentedControl options={options} value="profile" onChange={onChange} />);

  await fireEvent.press(screen.getByRole('tab', { name: 'Results', selected: false }));

  expect(onChange).toHaveBeenCalledWith('results');
});

it.each([
  [0.5, 50],
  [1.2, 100],
  [Number.NaN, 0],
])('reports a progress of %d as %i percent', async (progress, expectedPercentage) => {
  await renderComponent(<ProgressBar label="Export" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Export' })).toHaveAccessibilityValue({
    now: expectedPercentage,
  });
});

it('opens the explanation of a SectionHeader in a sheet', async () => {
  await renderComponent(<SectionHeader title="Triggers" info="These are your own notes." />);

  await fireEvent.press(screen.getByRole('button', { name: 'About Triggers' }));

  expect(screen.getByText('These are your own notes.')).toBeOnTheScreen();
});
