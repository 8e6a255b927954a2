import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import ImagesIcon from 'lucide-react-native/icons/images';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { pickPhoto } from '../../storage/photoFiles';
import type { PhotoDraft } from '../../types/photo';
import type { ImageSource } from '../../types/services/files';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Sheet } from '../Dialog/Sheet';
import { LinkRow } from '../ListRow/LinkRow';
import { NoticeBanner } from '../NoticeBanner/NoticeBanner';

const FAILURE_NOTICES = {
  denied: {
    title: 'Photo access is off',
    message:
      'Allow the camera and photos in your phone’s settings. You can still save without a photo.',
  },
  unavailable: { title: 'No camera found', message: 'Choose a photo from your library instead.' },
  failed: {
    title: 'Couldn’t add that photo',
    message: 'Try another one, or save without a photo.',
  },
};

interface Props {
  hasPhoto: boolean;
  onChange(photo: PhotoDraft | null): void;
  onClose(): void;
}

/** Stays open under the system picker, because iOS cannot present one from a closing modal. */
export function PhotoSheet({ hasPhoto, onChange, onClose }: Props) {
  const services = useServices();
  const [failure, setFailure] = useState<keyof typeof FAILURE_NOTICES>();
  useAnnouncement(failure && FAILURE_NOTICES[failure].title);

  function applyPhoto(photo: PhotoDraft | null) {
    onChange(photo);
    onClose();
  }

  const pickFromSource = useExclusiveTask(async (source: ImageSource) => {
    const result = await pickPhoto(services, source).catch(() => ({ status: 'failed' as const }));
    if (result.status === 'picked') {
      applyPhoto({ kind: 'temporary', path: result.path });
    } else {
      setFailure(result.status === 'cancelled' ? undefined : result.status);
    }
  });

  return (
    <Sheet title={hasPhoto ? 'Change the photo' : 'Add a photo'} onClose={onClose}>
      {failure && <NoticeBanner {...FAILURE_NOTICES[failure]} icon={CameraOffIcon} />}
      {failure === 'denied' && (
        <Button
          label="Open settings"
          variant="tinted"
          isCompact
          onPress={services.systemSettings.openAppSettings}
        />
      )}
      <Card hasListRows>
        <LinkRow icon={CameraIcon} title="Take a photo" onPress={() => pickFromSource('camera')} />
        <LinkRow
          icon={ImagesIcon}
          title="Choose from library"
          onPress={() => pickFromSource('library')}
        />
      </Card>
      {hasPhoto && (
        <Button
          label="Remove photo"
          icon={TrashIcon}
          variant="destructiveCard"
          onPress={() => applyPhoto(null)}
        />
      )}
    </Sheet>
  );
}
