import type { Photo } from '@smart-home/domain/schemas/photo';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { color, size, space } from '@/constants/theme';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';
import { DeskControls, ZOOM_HINT } from './DeskControls';
import { usePhotoLoads } from './usePhotoLoads';
import { WatchedPhoto } from './WatchedPhoto';

interface Props {
  photos: Photo[];
  title: string;
  first: number;
  onClose: () => void;
  /** Where the photos are of several things: what this one is of. `title` then goes beneath it. */
  headingOf?: (photo: Photo) => string;
  /** Drawn under the photo in view. */
  children?: (photo: Photo) => ReactNode;
}

/** Full screen: swipe between photos, and zoom. */
export function PhotoViewer({ photos, title, first, onClose, headingOf, children }: Props): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(first);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const loads = usePhotoLoads();
  const { top, bottom } = useSafeAreaInsets();
  const photo = photos[index];
  const state = photo && loads.of(photo.id).state;

  function step(by: number): void {
    if (!photos[index + by]) return;
    setIndex(index + by);
    gallery.current?.setIndex(index + by);
  }
  const fullPhoto = (each: Photo, at: number): ReactElement => (
    <WatchedPhoto
      key={loads.of(each.id).attempt}
      photo={each}
      size="full"
      accessibilityLabel={`Photo ${at + 1}`}
      contentFit="contain"
      style={room}
      onSettled={(settled) => loads.report(each.id, settled)}
    />
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Row style={styles.bar}>
            <View style={styles.fill}>
              <AppText variant="title" numberOfLines={2}>
                {(photo && headingOf?.(photo)) ?? title}
              </AppText>
              {photo && <Capture photo={photo} place={headingOf && title} />}
            </View>
            <IconButton glass icon={X} label="Close" onPress={onClose} />
          </Row>
          <View
            style={styles.fill}
            onLayout={({ nativeEvent: { layout } }) =>
              setRoom({ width: layout.width, height: layout.height })
            }
          >
            {state === undefined && (
              <View style={styles.middle}>
                <Loading />
              </View>
            )}
            <DeskControls index={index} onStep={step} onClose={onClose}>
              <Gallery
                ref={gallery}
                data={photos}
                initialIndex={first}
                windowSize={3}
                tapOnEdgeToItem={false}
                keyExtractor={({ id }) => id}
                renderItem={fullPhoto}
                onIndexChange={setIndex}
              />
            </DeskControls>
            {state === 'failed' && (
              <View style={styles.middle}>
                <Notice role="alert" tone="failed" message="This photo did not load.">
                  <Button variant="secondary" label="Retry" onPress={loads.retry} />
                </Notice>
              </View>
            )}
          </View>
          <Row spread style={[styles.bar, styles.readable]}>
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
                {ZOOM_HINT}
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
          {photo && children && (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={[styles.under, styles.readable]}
              contentContainerStyle={styles.underContent}
            >
              {children(photo)}
            </ScrollView>
          )}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Capture({ photo, place }: { photo: Photo; place: string | undefined }): ReactElement {
  const organization = useOrganization();
  const { takenAt, source, addedAt } = photo;
  const facts = [
    place,
    takenAt && `Taken ${dateTime(takenAt, organization)}`,
    source === 'library' && addedAt && `Added from the library ${dateTime(addedAt, organization)}`,
  ];
  return (
    <AppText variant="caption" ink="muted">
      {facts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: color.black },
  fill: { flex: 1 },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  readable: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  middle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  under: { flexGrow: 0, maxHeight: '45%' },
  underContent: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
