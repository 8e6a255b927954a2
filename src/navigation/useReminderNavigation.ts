import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { reminderPressHandled } from '../redux/actions';
import { selectReminderPress } from '../redux/selectors/runtime';

/** Opens the session form, or Today, once for each pressed reminder. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const reminderPress = useStoreSelector(selectReminderPress);

  useEffect(() => {
    if (reminderPress === null) {
      return;
    }
    dispatch(reminderPressHandled());
    // A push keeps any form that is already open, with what was typed in it.
    navigation.dispatch(
      reminderPress.prefill
        ? StackActions.push('LogSession', reminderPress.prefill)
        : StackActions.popTo('Tabs', { screen: 'Today' }),
    );
  }, [dispatch, navigation, reminderPress]);
}
