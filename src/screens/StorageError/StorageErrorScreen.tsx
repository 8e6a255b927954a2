import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Page } from '../../components/Page/Page';
import { RestoreButton } from '../../components/Restore/RestoreButton';
import { showErrorToast } from '../../components/Toast/showToast';
import { useAppStore } from '../../hooks/store';
import { selectLoadStatus } from '../../redux/selectors/runtime';
import { loadData } from '../../redux/thunks/appData';

const MESSAGES = {
  unreadable:
    'Pouncebook couldn’t read its data on this phone. Nothing has been changed or erased.',
  unsupportedVersion: 'It was saved by a newer version of Pouncebook. Update the app to open it.',
};

export function StorageErrorScreen({ cause }: { cause: keyof typeof MESSAGES }) {
  const store = useAppStore();

  async function retryLoad() {
    await store.dispatch(loadData());
    if (selectLoadStatus(store.getState()) !== 'ready') {
      showErrorToast('Your diary still won’t open.');
    }
  }

  return (
    <Page footer={<RestoreButton />}>
      <EmptyState
        coat="grey"
        expression="meh"
        title="Couldn’t open your diary"
        message={MESSAGES[cause]}
        action={{ label: 'Try again', icon: RotateCcwIcon, onPress: retryLoad }}
      />
    </Page>
  );
}
