import type { ColorScheme } from '../settings';
import type { LocalDate } from '../time';

/** On Android, mounting the input opens the system dialog. Elsewhere it renders inline. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** A `LocalDate` in date mode and a `TimeOfDay` in time mode. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accessibilityLabel: string;
  is24Hour: boolean;
  colorScheme: ColorScheme;
  accentColor: string;
  /** Called when the Android dialog is confirmed, and on every change of an inline input. */
  onChange(value: string): void;
  /** Called when the Android dialog is cancelled. */
  onDismiss(): void;
}
