import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SessionPrefill } from './session';

export type TabRoutes = {
  Today: undefined;
  Diary: undefined;
  Stats: undefined;
  Stickers: undefined;
  Cats: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ReminderOptIn: undefined;
  ExactAlarmOptIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CatForm: { catId: string } | undefined;
  CatProfile: { catId: string };
  CatSchedule: { catId: string };
  LogSession: SessionPrefill | undefined;
  EditSession: { sessionId: string };
  SessionDetail: { sessionId: string };
  PlayTimer: undefined;
  AppSettings: undefined;
  ReminderCheck: undefined;
  JournalExport: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
