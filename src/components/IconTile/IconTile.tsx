import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useStyles } from './IconTile.styles';

/** Maps a tile's background color to the color of its icon. */
const ICON_COLORS = {
  page: 'action',
  card: 'action',
  tint: 'onTint',
  notice: 'onNotice',
  evening: 'onEvening',
  night: 'onNight',
} satisfies Partial<Record<ColorName, ColorName>>;

export type TileColor = keyof typeof ICON_COLORS;

interface Props {
  icon: LucideIcon;
  color?: TileColor;
  size?: 'small' | 'large';
}

export function IconTile({ icon: Icon, color = 'page', size = 'large' }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[color] }]}>
      <Icon color={colors[ICON_COLORS[color]]} size={size === 'small' ? 20 : 24} />
    </View>
  );
}
