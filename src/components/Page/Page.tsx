import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useStyles } from './Page.styles';

export interface PageProps {
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  children: ReactNode;
}

/** A full screen without the tab bar. */
export function Page({ header, footer, scrollProps, children }: PageProps) {
  const styles = useStyles();
  const insets = usePageInsets();
  const bottomPadding = { paddingBottom: insets.bottom };
  return (
    // An open keyboard covers the bottom inset, so the offset takes most of that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={8 - insets.bottom}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}
