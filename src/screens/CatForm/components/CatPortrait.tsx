import CameraIcon from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { View } from 'react-native';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { Button } from '../../../components/Button/Button';
import { Photo } from '../../../components/Photo/Photo';
import { PhotoSheet } from '../../../components/Photo/PhotoSheet';
import { COAT_PALETTES } from '../../../domain/artwork/coats';
import type { Expression } from '../../../domain/artwork/expressions';
import { useIsSmallScreen } from '../../../hooks/useIsSmallScreen';
import type { Coat, EnergyLevel } from '../../../types/cat';
import type { PhotoDraft } from '../../../types/photo';
import { useStyles } from './CatPortrait.styles';

const EXPRESSIONS: Record<EnergyLevel, Expression> = {
  Chill: 'happy',
  Curious: 'neutral',
  Chaos: 'zoomies',
};

interface Props {
  coat: Coat;
  energy: EnergyLevel;
  photo: PhotoDraft | null;
  onChangePhoto(photo: PhotoDraft | null): void;
}

export function CatPortrait({ coat, energy, photo, onChangePhoto }: Props) {
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  const size = isSmallScreen ? 124 : 200;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View
      style={[
        styles.portrait,
        isSmallScreen && styles.smallPortrait,
        { backgroundColor: COAT_PALETTES[coat].background },
      ]}
    >
      {photo ? (
        <Photo
          source={photo}
          description="Your cat’s photo"
          style={[styles.photo, { width: size }]}
        />
      ) : (
        <SittingCat coat={coat} expression={EXPRESSIONS[energy]} size={size} />
      )}
      <Button
        aria-label={photo ? 'Change photo' : 'Add photo'}
        label="Photo"
        icon={CameraIcon}
        variant="card"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={styles.photoButton}
      />
      {isSheetOpen && (
        <PhotoSheet
          hasPhoto={photo !== null}
          onChange={onChangePhoto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
