import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { FieldFocusContext } from '../../context/FieldFocusContext';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useStyles } from './Page.styles';
import { useFocusedFieldScrolling } from './useFocusedFieldScrolling';

export interface PageProps {
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A full screen without the tab bar. */
export function Page({ header, footer, children }: PageProps) {
  const styles = useStyles();
  const insets = usePageInsets();
  const { scrollViewRef, contentRef, scrollViewProps, scrollToField } = useFocusedFieldScrolling();
  const bottomPadding = { paddingBottom: insets.bottom };
  return (
    // An open keyboard covers the bottom inset, so the offset cancels most of that padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={8 - insets.bottom}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        contentContainerStyle={styles.scrollContainer}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={[styles.content, !footer && bottomPadding]}>
          <FieldFocusContext value={scrollToField}>{children}</FieldFocusContext>
        </View>
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}
