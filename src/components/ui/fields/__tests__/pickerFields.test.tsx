import { fireEvent, screen } from '@testing-library/react-native';
import { pickDate, pickTime } from '../../../../../test/pickDate';
import { renderComponent } from '../../../../../test/renderComponent';
import { ChoiceField } from '../ChoiceField';
import { DateField } from '../DateField';
import { DateTimeField } from '../DateTimeField';
import { TimeField } from '../TimeField';

const onChange = jest.fn();
const onClear = jest.fn();

beforeEach(() => jest.clearAllMocks());

describe('DateField', () => {
  it('reports the picked date once', async () => {
    await renderComponent(<DateField label="Start" value={null} onChange={onChange} />);

    await pickDate('Start', '2026-11-19');

    expect(onChange.mock.calls).toEqual([['2026-11-19']]);
  });

  it('opens its picker within its limits', async () => {
    await renderComponent(
      <DateField label="End" value={null} minimumDate="2027-03-01" onChange={onChange} />,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'End, Choose a date' }));

    expect(screen.getByTestId('date-time-picker')).toHaveDisplayValue('2027-03-01');
  });

  it('can be cleared', async () => {
    await renderComponent(<DateField label="End" value="2027-03-01" onChange={onChange} onClear={onClear} />);

    await fireEvent.press(screen.getByRole('button', { name: 'Clear End' }));

    expect(onClear).toHaveBeenCalledTimes(1);
  });
});

describe('TimeField', () => {
  it('reports the picked time', async () => {
    await renderComponent(<TimeField label="Reminder" value="08:00" onChange={onChange} />);

    await pickTime('Reminder', '02:30');

    expect(onChange).toHaveBeenCalledWith('02:30');
  });
});

describe('DateTimeField', () => {
  it('keeps the time when the date changes', async () => {
    await renderComponent(<DateTimeField label="When" value="2027-01-10T09:30" onChange={onChange} />);

    await pickDate('When', '2027-01-08');

    expect(onChange).toHaveBeenCalledWith('2027-01-08T09:30');
  });

  it('uses today when only a time is picked', async () => {
    await renderComponent(<DateTimeField label="When" value={null} onChange={onChange} />);

    await pickTime('When', '07:15');

    expect(onChange).toHaveBeenCalledWith('2027-01-10T07:15');
  });
});

describe('ChoiceField', () => {
  const options = [
    { value: 'blood', label: 'Blood' },
    { value: 'urine', label: 'Urine' },
  ];

  it('clears its value when the selected chip is pressed', async () => {
    await renderComponent(
      <ChoiceField label="Sample" options={options} value="blood" onChange={onChange} onClear={onClear} />,
    );

    await fireEvent.press(screen.getByRole('radio', { name: 'Blood', checked: true }));

    expect(onClear).toHaveBeenCalledTimes(1);
  });

  it('closes its sheet with the chosen option', async () => {
    await renderComponent(
      <ChoiceField label="Sample" presentation="sheet" options={options} value={null} onChange={onChange} />,
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Sample, Choose' }));

    await fireEvent.press(screen.getByRole('radio', { name: 'Urine' }));

    expect(onChange).toHaveBeenCalledWith('urine');
    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});
