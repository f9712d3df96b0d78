import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../DeviceComponents';
import { DialogDateTimePicker } from '../DialogDateTimePicker';
import { expoComponents } from '../expoComponents';
import { InlineDateTimePicker } from '../InlineDateTimePicker';

jest.mock('../PdfViewerWebView', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHOSEN_DATE = new Date(2027, 1, 4, 9, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 60 } };
const props: DateTimePickerProps = {
  mode: 'time',
  value: new Date(2027, 1, 3, 8, 0),
  accessibilityLabel: 'Time',
  localeTag: 'en-US',
  uses24HourClock: true,
  colorScheme: 'dark',
  onChange: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

it('uses the presentation of the platform', () => {
  expect(expoComponents.dateTimePicker.presentation).toBe(
    Platform.select({ ios: 'inline', android: 'dialog' }),
  );
});

describe('InlineDateTimePicker', () => {
  it('reports each adjustment', async () => {
    await render(<InlineDateTimePicker {...props} />);

    await fireEvent(screen.getByLabelText('Time'), 'valueChange', CHANGE_EVENT, CHOSEN_DATE);

    expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  it('passes the hour cycle in the locale', async () => {
    await render(<InlineDateTimePicker {...props} />);

    expect(screen.getByLabelText('Time')).toHaveProp('locale', 'en-US@hours=h23');
  });
});

describe('DialogDateTimePicker', () => {
  it('does not reopen when its callbacks change', async () => {
    await render(<DialogDateTimePicker {...props} />);

    await screen.rerender(<DialogDateTimePicker {...props} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the choice to the latest onChange', async () => {
    const onChange = jest.fn();
    await render(<DialogDateTimePicker {...props} />);
    await screen.rerender(<DialogDateTimePicker {...props} onChange={onChange} />);

    openDialog.mock.lastCall![0].onValueChange?.(CHANGE_EVENT, CHOSEN_DATE);

    expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  it('reports a dismissal as a cancel', async () => {
    await render(<DialogDateTimePicker {...props} />);

    openDialog.mock.lastCall![0].onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await render(<DialogDateTimePicker {...props} />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
