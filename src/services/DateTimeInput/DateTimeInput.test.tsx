import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dialogModules } from '../../../test/nativeModules/dateTimePicker';
import { localizeModule } from '../../../test/nativeModules/localize';
import { describeOnPlatform } from '../../../test/nativeModules/platforms';
import { DateTimeInput } from './DateTimeInput';

let closeDialog;

function renderInput(overrides) {
  const props = {
    mode: 'time',
    value: '07:30',
    accessibilityLabel: 'Start',
    is24Hour: false,
    colorScheme: 'light',
    accentColor: 'green',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  dialogModules[props.mode].open.mockReturnValue(
    new Promise(resolve => {
      closeDialog = result => act(async () => resolve(result));
    }),
  );
  render(<DateTimeInput {...props} />);
  return props;
}

/** Returns what the native picker received, under the names that Android uses. */
function getNativeOptions(mode) {
  if (Platform.OS === 'android') {
    return dialogModules[mode].open.mock.lastCall[0];
  }
  const { date, ...otherProps } = screen.getByLabelText('Start').props;
  return { ...otherProps, value: date };
}

async function pickInstant(isoDateTime, mode) {
  const timestamp = Date.parse(isoDateTime);
  if (Platform.OS === 'android') {
    await closeDialog({ action: `${mode}SetAction`, timestamp });
  } else {
    fireEvent(screen.getByLabelText('Start'), 'change', { nativeEvent: { timestamp } });
  }
}

it('shows a time in UTC, where no clock change skips it', () => {
  renderInput({ mode: 'time', value: '02:30' });

  const { timeZoneName, value } = getNativeOptions('time');
  expect(timeZoneName).toBe('UTC');
  expect(new Date(value).toISOString()).toContain('T02:30:00');
});

it('reports a picked time as HH:mm', async () => {
  const { onChange } = renderInput({ mode: 'time' });

  await pickInstant('2001-01-01T00:05:00Z', 'time');

  expect(onChange.mock.calls).toEqual([['00:05']]);
});

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('when the device zone is %s', (timeZone, offset) => {
  beforeEach(() => {
    localizeModule.getTimeZone.mockReturnValue(timeZone);
  });

  it('shows a date and its inclusive limits in that zone', () => {
    renderInput({
      mode: 'date',
      value: '2027-03-14',
      minimumDate: '2027-03-01',
      maximumDate: '2027-03-14',
    });

    expect(getNativeOptions('date')).toMatchObject({
      timeZoneName: timeZone,
      value: Date.parse(`2027-03-14T12:00${offset}`),
      minimumDate: Date.parse(`2027-03-01T00:00${offset}`),
      maximumDate: Date.parse(`2027-03-14T23:59${offset}`),
    });
  });

  it.each(['00:00', '23:59'])('reports the local date of an instant picked at %s', async time => {
    const { onChange } = renderInput({ mode: 'date', value: '2027-03-14' });

    await pickInstant(`2027-03-02T${time}${offset}`, 'date');

    expect(onChange.mock.calls).toEqual([['2027-03-02']]);
  });
});

describeOnPlatform('ios', () => {
  it("renders wheels in the app's color scheme", () => {
    renderInput({ colorScheme: 'dark' });

    expect(getNativeOptions('time')).toMatchObject({ displayIOS: 'spinner', themeVariant: 'dark' });
  });
});

describeOnPlatform('android', () => {
  it('opens a 24-hour dialog when is24Hour is true', () => {
    renderInput({ is24Hour: true });

    expect(getNativeOptions('time').is24Hour).toBe(true);
  });

  it('does not reopen the dialog on a re-render', () => {
    const props = renderInput();

    screen.rerender(<DateTimeInput {...props} value="07:31" onChange={jest.fn()} />);

    expect(dialogModules.time.open).toHaveBeenCalledTimes(1);
  });

  it('calls the onChange of the latest render', async () => {
    const props = renderInput();
    const latestOnChange = jest.fn();
    screen.rerender(<DateTimeInput {...props} onChange={latestOnChange} />);

    await pickInstant('2001-01-01T18:00:00Z', 'time');

    expect(latestOnChange).toHaveBeenCalledWith('18:00');
  });

  it('calls only onDismiss when the dialog is cancelled', async () => {
    const { onChange, onDismiss } = renderInput();

    await closeDialog({ action: 'dismissedAction' });

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('calls onDismiss when the dialog fails to open', async () => {
    const { onDismiss } = renderInput();

    await closeDialog(Promise.reject(new Error('E_NO_ACTIVITY')));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    renderInput();

    screen.unmount();

    expect(dialogModules.time.dismiss).toHaveBeenCalledTimes(1);
  });
});
