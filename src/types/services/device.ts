import type { Appearance } from '../settings';
import type { Timestamp } from '../time';

type Unsubscribe = () => void;

export interface Clock {
  getTime(): Timestamp;
  /** Calls `listener` every second while the app is in the foreground, and once on resume. */
  onTick(listener: () => void): Unsubscribe;
}

export interface Device {
  /** Returns the current IANA time zone name. The result is never cached. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  /** Calls `listener` each time the app returns to the foreground. */
  onResume(listener: () => void): Unsubscribe;
  /** Makes system dialogs, sheets and keyboards follow the app's theme setting. */
  setAppearance(appearance: Appearance): void;
  hideLaunchScreen(): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
