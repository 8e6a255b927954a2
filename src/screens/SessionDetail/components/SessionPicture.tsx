import Maximize2Icon from 'lucide-react-native/icons/maximize-2';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StatusBar, View } from 'react-native';
import { SittingCat } from '../../../components/artwork/SittingCat';
import { ToyIcon } from '../../../components/artwork/ToyIcon';
import { IconButton } from '../../../components/Button/IconButton';
import { ModalLayer } from '../../../components/Dialog/ModalLayer';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Photo } from '../../../components/Photo/Photo';
import { Touchable } from '../../../components/Touchable/Touchable';
import { COAT_PALETTES } from '../../../domain/artwork/coats';
import type { Cat } from '../../../types/cat';
import type { Session } from '../../../types/session';
import { useStyles } from './SessionPicture.styles';

/** The session's photo, which opens full screen, or a drawing of the cat with the toy. */
export function SessionPicture({
  session: { photoUri, mood, toy },
  cat,
}: {
  session: Session;
  cat: Cat;
}) {
  const styles = useStyles();
  const [isFullScreen, setIsFullScreen] = useState(false);
  if (photoUri === null) {
    return (
      <View style={[styles.drawing, { backgroundColor: COAT_PALETTES[cat.coat].background }]}>
        <ToyIcon toy={toy} size={64} />
        <SittingCat coat={cat.coat} expression={mood} size={190} />
      </View>
    );
  }

  const description = `Photo of ${cat.name}`;
  const closeFullScreen = () => setIsFullScreen(false);
  return (
    <>
      <Touchable aria-label="View photo full screen" onPress={() => setIsFullScreen(true)}>
        <Photo source={photoUri} description={description} style={styles.photo} />
        <View style={styles.badge}>
          <IconTile icon={Maximize2Icon} color="card" size="small" />
        </View>
      </Touchable>
      {isFullScreen && (
        <ModalLayer title={description} onClose={closeFullScreen} style={styles.fullScreenLayer}>
          <StatusBar barStyle="light-content" />
          <Photo
            source={photoUri}
            description={description}
            contentFit="contain"
            style={styles.fullScreenPhoto}
          />
          <IconButton icon={XIcon} label="Close photo" onPress={closeFullScreen} />
        </ModalLayer>
      )}
    </>
  );
}
