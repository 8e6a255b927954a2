import { Image, type ImageContentFit } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useServices';
import { getPhotoPath } from '../../storage/photoFiles';
import type { PhotoDraft } from '../../types/photo';
import type { FileSystem } from '../../types/services/files';
import { ThemedText } from '../ThemedText/ThemedText';
import { useStyles } from './Photo.styles';

interface Props {
  /** A record's `photoUri`, or a form's draft. */
  source: string | PhotoDraft;
  /** The text alternative. A photo without one is decorative. */
  description?: string;
  contentFit?: ImageContentFit;
  /** Replaces the default "Photo missing" notice. */
  placeholder?: ReactNode;
  style: StyleProp<ViewStyle>;
}

function resolvePath(files: FileSystem, source: string | PhotoDraft): string {
  if (typeof source === 'string') {
    return getPhotoPath(files, source);
  }
  return source.kind === 'stored' ? getPhotoPath(files, source.photoUri) : source.path;
}

function MissingPhotoNotice() {
  const { colors } = useAppTheme();
  return (
    <>
      <ImageOffIcon color={colors.onTint} size={28} />
      <ThemedText variant="caption" color="onTint" isCentered>
        Photo missing
      </ThemedText>
    </>
  );
}

export function Photo({
  source,
  description = '',
  contentFit = 'cover',
  placeholder = <MissingPhotoNotice />,
  style,
}: Props) {
  const styles = useStyles();
  const { files } = useServices();
  const uri = files.getFileUri(resolvePath(files, source));
  // Holds the URI instead of a flag, because a list recycles this component for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {uri === failedUri ? (
        <View style={styles.placeholder}>{placeholder}</View>
      ) : (
        <Image
          accessible={description !== ''}
          accessibilityLabel={description}
          // A disk cache would keep copies of deleted photos.
          cachePolicy="memory"
          contentFit={contentFit}
          recyclingKey={uri}
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}
