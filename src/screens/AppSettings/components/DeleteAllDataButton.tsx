import { useNavigation } from '@react-navigation/native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ConfirmationDialog } from '../../../components/Dialog/ConfirmationDialog';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { deleteAllData } from '../../../redux/thunks/appData';

export function DeleteAllDataButton() {
  const navigation = useNavigation();
  const runCommand = useCommandRunner();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    if (await runCommand(deleteAllData(), 'Couldn’t delete your data. Please try again.')) {
      navigation.reset({ routes: [{ name: 'Welcome' }] });
    }
  }

  return (
    <>
      <Button
        label="Delete all data"
        icon={TrashIcon}
        variant="destructiveCard"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Delete all data?"
          message="Every cat, session, photo, sticker and reminder on this phone will be erased. It can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
