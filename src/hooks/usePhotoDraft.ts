import { useEffect, useState } from 'react';
import { discardPaths } from '../storage/temporaryFiles';
import type { PhotoDraft } from '../types/photo';
import { useServices } from './useServices';

/** Holds a form's photo. A picked file is deleted when it is replaced and when the form closes. */
export function usePhotoDraft(storedPhotoUri: string | null) {
  const { files } = useServices();
  const [photo, setPhoto] = useState<PhotoDraft | null>(
    storedPhotoUri === null ? null : { kind: 'stored', photoUri: storedPhotoUri },
  );

  useEffect(() => {
    if (photo?.kind === 'temporary') {
      return () => {
        discardPaths(files, [photo.path]);
      };
    }
  }, [files, photo]);

  const hasPhotoChanged = storedPhotoUri === null ? photo !== null : photo?.kind !== 'stored';
  return { photo, setPhoto, hasPhotoChanged };
}
