import { Page } from '../../components/Page/Page';
import { StackHeader } from '../../components/Page/StackHeader';
import { ThemedText } from '../../components/ThemedText/ThemedText';
import { AppearanceSettings } from './components/AppearanceSettings';
import { DataSettings } from './components/DataSettings';
import { DeleteAllDataButton } from './components/DeleteAllDataButton';
import { ReminderSettings } from './components/ReminderSettings';

export function AppSettingsScreen() {
  return (
    <Page header={<StackHeader title="Settings" />}>
      <ReminderSettings />
      <AppearanceSettings />
      <DataSettings />
      <DeleteAllDataButton />
      <ThemedText variant="detail" color="mutedText" isCentered>
        No account, no ads, no tracking. Everything stays on this phone.
      </ThemedText>
    </Page>
  );
}
