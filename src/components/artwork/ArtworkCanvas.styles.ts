import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Svg does its own hit testing, which decorative artwork inside a button does not need.
  container: { pointerEvents: 'none' },
});
