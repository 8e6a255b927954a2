import type { ComponentProps } from 'react';
import { getElapsedMs } from '../../domain/playTimer';
import { useClockValue } from '../../hooks/useClockValue';
import type { PlayTimer } from '../../types/playTimer';
import { formatElapsedTime } from '../../utils/durationFormats';
import { ThemedText } from '../ThemedText/ThemedText';

export function ElapsedTime({
  timer,
  ...textProps
}: ComponentProps<typeof ThemedText> & { timer: PlayTimer }) {
  const text = useClockValue(now => formatElapsedTime(getElapsedMs(timer, now)));
  return <ThemedText {...textProps}>{text}</ThemedText>;
}
