import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStore } from '../hooks/store';
import { useAppTheme } from '../hooks/useAppTheme';
import { selectSettings } from '../redux/selectors/settings';
import { AppSettingsScreen } from '../screens/AppSettings/AppSettingsScreen';
import { CatFormScreen } from '../screens/CatForm/CatFormScreen';
import { CatProfileScreen } from '../screens/CatProfile/CatProfileScreen';
import { CatScheduleScreen } from '../screens/CatSchedule/CatScheduleScreen';
import { JournalExportScreen } from '../screens/JournalExport/JournalExportScreen';
import { ExactAlarmOptInScreen } from '../screens/Onboarding/ExactAlarmOptInScreen';
import { ReminderOptInScreen } from '../screens/Onboarding/ReminderOptInScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { PlayTimerScreen } from '../screens/PlayTimer/PlayTimerScreen';
import { ReminderCheckScreen } from '../screens/ReminderCheck/ReminderCheckScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { EditSessionScreen } from '../screens/SessionForm/EditSessionScreen';
import { LogSessionScreen } from '../screens/SessionForm/LogSessionScreen';
import type { StackRoutes } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator() {
  const { colors, colorScheme } = useAppTheme();
  const { onboardingCompleted } = selectSettings(useAppStore().getState());
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={onboardingCompleted ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="ReminderOptIn" component={ReminderOptInScreen} />
        <Stack.Screen name="ExactAlarmOptIn" component={ExactAlarmOptInScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CatForm" component={CatFormScreen} />
        <Stack.Screen name="CatProfile" component={CatProfileScreen} />
        <Stack.Screen name="CatSchedule" component={CatScheduleScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
        <Stack.Screen name="JournalExport" component={JournalExportScreen} />
        {/* These are not native modals, because on iOS a native modal covers the toasts. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}>
          <Stack.Screen name="LogSession" component={LogSessionScreen} />
          <Stack.Screen name="EditSession" component={EditSessionScreen} />
          <Stack.Screen name="PlayTimer" component={PlayTimerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
