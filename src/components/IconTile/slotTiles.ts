import type { LucideIcon } from 'lucide-react-native';
import ClockIcon from 'lucide-react-native/icons/clock';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import SunriseIcon from 'lucide-react-native/icons/sunrise';
import SunsetIcon from 'lucide-react-native/icons/sunset';
import type { SlotKind } from '../../types/reminder';
import type { TileColor } from './IconTile';

export const SLOT_TILES: Record<SlotKind, { icon: LucideIcon; color: TileColor }> = {
  morning: { icon: SunriseIcon, color: 'notice' },
  afterWork: { icon: SunsetIcon, color: 'evening' },
  preBed: { icon: MoonStarIcon, color: 'night' },
  custom: { icon: ClockIcon, color: 'tint' },
};
