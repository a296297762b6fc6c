import type { ReviewItem } from '@smart-home/domain/rules/reviewOrder';
import type { Photo } from '@smart-home/domain/schemas/photo';
import ImageIcon from 'lucide-react-native/icons/image';
import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoLoads } from '@/components/photos/usePhotoLoads';
import { WatchedPhoto } from '@/components/photos/WatchedPhoto';
import { AppText } from '@/components/ui/AppText';
import { Touch } from '@/components/ui/Touch';
import { color, grounds, radius, space, tones } from '@/constants/theme';

export type Stage = 'before' | 'now';

/** What a screen gives all its tiles. */
export const Tiles = createContext<{ loads: PhotoLoads; onView: (photoId: string) => void } | null>(null);

export function photosAt({ task, before }: ReviewItem, stage: Stage): Photo[] {
  return (stage === 'now' ? task : before)?.photos ?? [];
}

/** A photo that was kept through a rework has a tile at each stage. */
export const tileName = ({ id }: Photo, stage: Stage): string => `${stage} ${id}`;

interface Props {
  item: ReviewItem;
  stage: Stage;
  wrongIds?: string[];
}

/** A task's thumbnails, which open the unit's gallery. */
export function PhotoTiles({ item, stage, wrongIds }: Props): ReactElement | null {
  const tiles = useContext(Tiles);
  const photos = photosAt(item, stage);
  if (!tiles || photos.length === 0) return null;
  const { loads, onView } = tiles;
  return (
    <View style={styles.tiles}>
      {photos.map((photo, index) => {
        const name = tileName(photo, stage);
        const { state, attempt } = loads.of(name);
        const isWrong = wrongIds?.includes(photo.id);
        const flag = stage === 'now' ? item.flags.find(({ photoIds }) => photoIds?.includes(photo.id)) : null;
        const note = state === 'failed' ? 'Not loaded' : isWrong ? 'Marked wrong' : flag?.label;
        const label = `View photo ${index + 1} of ${item.task.title}${stage === 'before' ? ', before' : ''}`;
        return (
          <Touch
            key={photo.id}
            aria-label={note ? `${label}: ${note}` : label}
            onPress={() => onView(photo.id)}
            style={styles.tile}
          >
            {state !== 'loaded' && <ImageIcon aria-hidden size={28} color={grounds.dark.muted} />}
            <WatchedPhoto
              key={attempt}
              photo={photo}
              size="thumbnail"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
              onSettled={(settled) => loads.report(name, settled)}
            />
            {note && (
              <AppText center variant="badge" style={[styles.note, note === flag?.label && styles.flagged]}>
                {note}
              </AppText>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  // Three to a row on a phone, and five on a desk.
  tile: {
    width: '19%',
    minWidth: 98,
    height: 98,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  note: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    color: color.black,
    backgroundColor: tones.failed,
  },
  flagged: { backgroundColor: tones.pending },
});
