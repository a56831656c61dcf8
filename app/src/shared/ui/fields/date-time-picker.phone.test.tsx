import { render, screen } from '@testing-library/react-native';
import ModalPicker from 'react-native-modal-datetime-picker';
import { DateTimePicker } from './date-time-picker.component';

// Jest runs the phone in Los Angeles: see jest.config.js.
test('known fault: Friday 08:00 JST stays Friday 08:00 in the picker of a phone set to Los Angeles', () => {
  const onPick = jest.fn();
  render(
    <DateTimePicker
      open={false}
      mode="datetime"
      title="When"
      value={Date.parse('2027-01-15T08:00:00+09:00')}
      onPick={onPick}
      onClose={jest.fn()}
    />,
  );
  const { date, onConfirm } = screen.UNSAFE_getByType(ModalPicker).props;
  expect(date.toString()).toMatch(/^Fri Jan 15 2027 08:00:00 GMT-0800/);

  onConfirm(new Date(2027, 0, 16, 0, 20));
  expect(onPick).toHaveBeenCalledWith(Date.parse('2027-01-16T00:20:00+09:00'));
});
