import CameraIcon from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Photo } from '../../../components/Photo/Photo';
import { PhotoSheet } from '../../../components/Photo/PhotoSheet';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { PhotoDraft } from '../../../types/photo';
import { useStyles } from './PhotoField.styles';

interface Props {
  photo: PhotoDraft | null;
  onChange(photo: PhotoDraft | null): void;
}

export function PhotoField({ photo, onChange }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={photo ? 'Change photo' : 'Add photo'}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.field, !photo && styles.emptyField]}
      >
        {photo ? (
          <>
            <Photo source={photo} style={styles.photo} />
            <View style={styles.badge}>
              <IconTile icon={CameraIcon} color="card" size="small" />
            </View>
          </>
        ) : (
          <>
            <CameraIcon color={colors.action} size={26} />
            <ThemedText variant="detailStrong" color="action" isCentered>
              Add photo
            </ThemedText>
          </>
        )}
      </Touchable>
      {isSheetOpen && (
        <PhotoSheet
          hasPhoto={photo !== null}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
