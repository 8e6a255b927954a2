import type { Toy } from './session';
import type { IsoDateTime } from './time';

/** Holds timestamps instead of a counter, so the timer continues while the process is stopped. */
export interface PlayTimer {
  catIds: string[];
  toy: Toy;
  startedAt: IsoDateTime;
  /** Start of the current running interval, or null while paused. */
  resumedAt: IsoDateTime | null;
  /** Total length of the completed running intervals. */
  accumulatedMs: number;
}
