import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useStyles } from './Page.styles';

/** A scrolling screen whose content ends above the floating tab bar. */
export function TabPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = usePageInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.aboveTabBar }]}>
        {children}
      </ScrollView>
    </View>
  );
}
