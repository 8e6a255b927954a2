import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The native view sets its own width. In a narrower parent it overflows equally on both sides.
  spinner: { alignSelf: 'center' },
});
