import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeDateTimeInput } from './FakeDateTimeInput';

function enterText(mode, text) {
  const onChange = jest.fn();
  render(
    <FakeDateTimeInput
      mode={mode}
      value=""
      minimumDate="2027-02-01"
      maximumDate="2027-03-31"
      accessibilityLabel="Start"
      onChange={onChange}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Start'), text);
  return onChange;
}

it.each([
  ['time', '07:30'],
  ['date', '2027-02-01'],
  ['date', '2027-03-31'],
])('reports the %s %s', (mode, text) => {
  expect(enterText(mode, text)).toHaveBeenCalledWith(text);
});

it.each([
  ['time', '07:3'],
  ['time', '24:00'],
  ['time', '07:30:00'],
  ['date', '2027-02-30'],
  ['date', '2027-01-31'],
  ['date', '2027-04-01'],
])('does not report the %s %s', (mode, text) => {
  expect(enterText(mode, text)).not.toHaveBeenCalled();
});
