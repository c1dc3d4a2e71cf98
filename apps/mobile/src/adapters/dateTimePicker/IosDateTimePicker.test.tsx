import { SheetProvider, useOpenSheet } from '@covey/mobile/ui';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

function openPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const value = new Date('2027-01-08T12:00:42Z');
  const { result } = renderHook(useOpenSheet, { wrapper: SheetProvider });
  act(
    () =>
      void result.current(
        <IosDateTimePicker title="Start" mode="datetime" value={value} {...callbacks} />,
      ),
  );
  return callbacks;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('confirms the value of the wheels, without seconds, when Done is pressed', () => {
  const { onConfirm } = openPicker();

  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    {},
    new Date('2027-01-07T09:30:42Z'),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[new Date('2027-01-07T09:30:00Z')]]);
});

it('cancels when the sheet is dismissed', () => {
  const { onCancel } = openPicker();

  fireEvent(screen.getByLabelText('Start'), 'accessibilityEscape');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
