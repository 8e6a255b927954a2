import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AwardIcon from 'lucide-react-native/icons/award';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CatIcon from 'lucide-react-native/icons/cat';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import HouseIcon from 'lucide-react-native/icons/house';
import { Platform, View } from 'react-native';
import { ThemedText } from '../components/ThemedText/ThemedText';
import { Touchable } from '../components/Touchable/Touchable';
import { MAX_FONT_SCALES } from '../constants/theme';
import { useAppTheme } from '../hooks/useAppTheme';
import { usePageInsets } from '../hooks/usePageInsets';
import type { TabRoutes } from '../types/navigation';
import { useStyles } from './FloatingTabBar.styles';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: HouseIcon,
  Diary: BookOpenIcon,
  Stats: ChartColumnIcon,
  Stickers: AwardIcon,
  Cats: CatIcon,
};

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { bottom } = usePageInsets();

  function openTab(route: { key: string; name: string }) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const Icon = TAB_ICONS[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          const color = isSelected ? 'onTint' : 'mutedText';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => openTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon color={colors[color]} size={23} />
              <ThemedText
                variant="caption"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALES.grid}
              >
                {route.name}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
