import type { DateTimePickerProps } from '@covey/mobile/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DateTimePickerProps = {
  title: 'Start',
  mode: 'datetime',
  value: new Date('2027-01-08T12:00:00Z'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function confirmDialog(isoDate: string) {
  const date = new Date(isoDate);
  getOpenDialog().onValueChange!(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

beforeEach(() => jest.clearAllMocks());

it('confirms a date after one dialog', () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);
  confirmDialog('2027-01-05T12:00:00Z');

  expect(props.onConfirm).toHaveBeenCalledWith(new Date('2027-01-05T12:00:00Z'));
});

it('opens the time dialog on the picked day', () => {
  render(<AndroidDateTimePicker {...props} />);
  confirmDialog('2027-01-05T12:00:00Z');

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date('2027-01-05T12:00:00Z') });
});

it('skips the date dialog when the range is within one day', () => {
  const range = { minimumDate: new Date('2027-01-08T00:00:00Z'), maximumDate: props.value };
  render(<AndroidDateTimePicker {...props} {...range} />);

  expect(getOpenDialog().mode).toBe('time');
});

it('confirms the picked time without seconds', () => {
  render(<AndroidDateTimePicker {...props} />);
  confirmDialog('2027-01-05T12:00:00Z');
  confirmDialog('2027-01-05T09:30:42Z');

  expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[new Date('2027-01-05T09:30:00Z')]]);
});

it('limits the picked time to maximumDate', () => {
  const maximumDate = new Date('2027-01-08T14:00:00Z');
  render(<AndroidDateTimePicker {...props} maximumDate={maximumDate} />);
  confirmDialog('2027-01-08T12:00:00Z');
  confirmDialog('2027-01-08T23:00:00Z');

  expect(props.onConfirm).toHaveBeenCalledWith(maximumDate);
});

it('cancels when the time dialog is dismissed', () => {
  render(<AndroidDateTimePicker {...props} />);
  confirmDialog('2027-01-05T12:00:00Z');
  getOpenDialog().onDismiss!();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its props change', () => {
  render(<AndroidDateTimePicker {...props} />);
  screen.rerender(<AndroidDateTimePicker {...props} maximumDate={new Date()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog without a callback when unmounted', () => {
  render(<AndroidDateTimePicker {...props} />);
  screen.unmount();
  getOpenDialog().onDismiss!();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onCancel).not.toHaveBeenCalled();
});
