import type { Photo } from '@smart-home/domain/schemas/photo';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
// Paper's spinner is turned by JavaScript in a browser, which takes the time that the photos need.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import type { StatusLook } from '@/constants/statuses';
import { color, grounds, radius, size, space, tones } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { PhotoViewer } from './PhotoViewer';

const UPLOAD_STATE: Record<Photo['uploadState'], StatusLook> = {
  pending: { label: 'Pending', tone: 'pending' },
  uploaded: { label: 'Uploaded', tone: 'done' },
  failed: { label: 'Failed', tone: 'failed' },
};

interface Props {
  photos: Photo[];
  /** What they are photos of. */
  title: string;
  showState?: boolean;
  /** How many more are being saved. Each has a tile already. */
  saving?: number;
  /** Those that QA marked wrong. */
  wrongIds?: string[];
  onRemove?: (photo: Photo) => void;
}

/** Thumbnails that open full screen. */
export function PhotoGrid({
  photos,
  title,
  showState,
  saving = 0,
  wrongIds = [],
  onRemove,
}: Props): ReactElement | null {
  const [viewing, setViewing] = useState<number>();
  const [removing, setRemoving] = useState<Photo>();
  if (photos.length + saving === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touch
            aria-label={`View photo ${index + 1} of ${title}`}
            onPress={() => setViewing(index)}
            style={styles.tile}
          >
            <Thumbnail photo={photo} />
            {wrongIds.includes(photo.id) && <View style={styles.wrong} />}
          </Touch>
          {wrongIds.includes(photo.id) ? (
            <Tag label="Marked wrong" tone="failed" />
          ) : (
            showState && <Tag {...UPLOAD_STATE[photo.uploadState]} />
          )}
          {onRemove && (
            <Touch
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => setRemoving(photo)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <X aria-hidden size={16} color={color.white} />
              </View>
            </Touch>
          )}
        </View>
      ))}
      {Array.from({ length: saving }, (_, index) => photos.length + index + 1).map((number) => (
        <View key={number} style={styles.cell}>
          <View style={styles.tile}>
            <ActivityIndicator aria-label={`Saving photo ${number}`} color={tones.progress} />
          </View>
          <Tag label="Saving" tone="waiting" />
        </View>
      ))}
      {viewing !== undefined && (
        <PhotoViewer photos={photos} title={title} first={viewing} onClose={() => setViewing(undefined)} />
      )}
      {removing && onRemove && (
        <ConfirmSheet
          danger
          title="Remove this photo?"
          confirmLabel="Remove photo"
          onClose={() => setRemoving(undefined)}
          onConfirm={() => {
            setRemoving(undefined);
            onRemove(removing);
          }}
        >
          <View style={[styles.tile, styles.preview]}>
            <Thumbnail photo={removing} />
          </View>
        </ConfirmSheet>
      )}
    </View>
  );
}

// The icon shows through where the picture cannot load, as with no signal.
function Thumbnail({ photo }: { photo: Photo }): ReactElement {
  const source = usePhotoSource(photo, 'thumbnail');
  return (
    <>
      <ImageIcon aria-hidden size={28} color={grounds.dark.muted} />
      <Image accessibilityLabel="" source={source} style={StyleSheet.absoluteFill} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 170, alignItems: 'center', gap: space.xs, padding: space.xs },
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  wrong: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: tones.failed,
    borderRadius: radius.control,
  },
  preview: { width: 160, alignSelf: 'center' },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: { padding: 6, borderRadius: radius.pill, backgroundColor: color.scrim },
});
