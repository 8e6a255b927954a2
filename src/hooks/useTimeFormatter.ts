import { selectIs24Hour } from '../redux/selectors/deviceTime';
import type { TimeOfDay } from '../types/time';
import { formatTimeOfDay } from '../utils/dateFormats';
import { useStoreSelector } from './store';

/** Returns a formatter that follows the device's 12- or 24-hour setting. */
export function useTimeFormatter(): (time: TimeOfDay) => string {
  const is24Hour = useStoreSelector(selectIs24Hour);
  return time => formatTimeOfDay(time, is24Hour);
}
