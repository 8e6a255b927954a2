import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, runAndSettle } from './launchApp';

/** `name` is the control's accessible name, as a string or a regular expression. */
export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export const pressButton = name => pressControl('button', name);

export const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

export const openTab = name => pressControl(TAB_ROLE, name);

export function enterText(label, text) {
  const input = screen.getAllByLabelText(label).find(element => element.type === 'TextInput');
  return runAndSettle(() => fireEvent.changeText(input, text));
}

/** Chooses an option of a picker field: on iOS in its sheet, on Android in the system dialog. */
export async function chooseOption(fieldLabel, optionLabel) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${fieldLabel},`));
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.prompt === fieldLabel);
  const options = picker.props.children;
  const index = options.findIndex(option => option.props.label === optionLabel);
  await runAndSettle(() => fireEvent(picker, 'valueChange', options[index].props.value, index));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

/** Sets a date field to a `YYYY-MM-DD` value or a time field to an `HH:mm` value. */
export async function chooseDateOrTime(fieldLabel, value) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await enterText(fieldLabel, value);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

/** Starts the whole app with the options of `launchApp`, and opens `tabName`. */
export async function launchTab(tabName, options) {
  const services = await launchApp(options);
  await openTab(tabName);
  return services;
}
