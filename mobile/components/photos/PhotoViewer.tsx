import type { Photo } from '@smart-home/domain/schemas/photo';
import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { color, size, space } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/usePhotoSource';

interface Props {
  photos: Photo[];
  title: string;
  first: number;
  onClose: () => void;
}

/** Full screen: swipe between photos, pinch or double-tap to zoom. */
export function PhotoViewer({ photos, title, first, onClose }: Props): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(first);
  const { top, bottom } = useSafeAreaInsets();
  const step = (by: number): void => gallery.current?.setIndex(index + by);
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row spread style={styles.bar}>
          <AppText variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <IconButton glass icon={X} label="Close" onPress={onClose} />
        </Row>
        <Gallery
          ref={gallery}
          data={photos}
          initialIndex={first}
          windowSize={3}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          renderItem={(photo, at) => <FullPhoto photo={photo} label={`Photo ${at + 1}`} />}
          onIndexChange={setIndex}
        />
        <Row spread style={styles.bar}>
          <IconButton
            glass
            icon={ChevronLeft}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <Column gap="xs" grow>
            <AppText variant="strong" center>
              {index + 1} of {photos.length}
            </AppText>
            <AppText variant="caption" ink="muted" center>
              Pinch or double-tap to zoom
            </AppText>
          </Column>
          <IconButton
            glass
            icon={ChevronRight}
            label="Next photo"
            disabled={index >= photos.length - 1}
            onPress={() => step(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function FullPhoto({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const source = usePhotoSource(photo, 'full');
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = { width, height: height - top - bottom - 2 * BAR };
  return (
    <Image
      accessibilityLabel={label}
      source={source}
      contentFit="contain"
      pointerEvents="none"
      style={room}
    />
  );
}

const BAR = size.touch + 2 * space.sm;

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: color.black },
  bar: { minHeight: BAR, paddingHorizontal: space.md },
});
