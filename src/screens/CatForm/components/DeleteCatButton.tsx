import ArchiveIcon from 'lucide-react-native/icons/archive';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ConfirmationDialog } from '../../../components/Dialog/ConfirmationDialog';
import { useStoreSelector } from '../../../hooks/store';
import { selectIsCatInTimer } from '../../../redux/selectors/sessions';
import { selectLifetimeSummary } from '../../../redux/selectors/stats';
import { listPhotoUris } from '../../../storage/photoFiles';
import type { Cat } from '../../../types/cat';
import { formatCount } from '../../../utils/textFormats';

interface Props {
  cat: Cat;
  onArchive(): void;
  onDelete(): void;
}

export function DeleteCatButton({ cat, onArchive, onDelete }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { sessionCount, sessionsWithPhoto } = useStoreSelector(state =>
    selectLifetimeSummary(state, cat.id),
  );
  // Archiving would silently drop the cat's unsaved timer.
  const canArchive = useStoreSelector(state => !cat.archived && !selectIsCatInTimer(state, cat.id));
  const photoCount = listPhotoUris([cat, ...sessionsWithPhoto]).length;
  const lossMessage = `This erases ${formatCount(sessionCount, 'session')}, ${formatCount(photoCount, 'photo')} and all of ${cat.name}’s reminders and stickers. It can’t be undone.`;

  function confirmAction(action: () => void) {
    setIsConfirming(false);
    action();
  }

  return (
    <>
      <Button
        label={`Delete ${cat.name}`}
        icon={TrashIcon}
        variant="destructiveCard"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={`Delete ${cat.name}?`}
          message={
            canArchive
              ? `${lossMessage} Archiving stops the reminders and keeps the diary.`
              : lossMessage
          }
          confirmLabel="Delete"
          onConfirm={() => confirmAction(onDelete)}
          onClose={() => setIsConfirming(false)}
        >
          {canArchive && (
            <Button
              label="Archive instead"
              icon={ArchiveIcon}
              variant="tinted"
              onPress={() => confirmAction(onArchive)}
            />
          )}
        </ConfirmationDialog>
      )}
    </>
  );
}
