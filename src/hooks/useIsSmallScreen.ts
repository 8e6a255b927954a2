import { useWindowDimensions } from 'react-native';

/** True on a phone so small that illustrations must shrink to keep the main action in view. */
export function useIsSmallScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 350 || height < 700;
}
