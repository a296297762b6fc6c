import type { Photo } from '@smart-home/domain/schemas/photo';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { usePhotoSource } from '@/hooks/usePhotoSource';

/** A photo that takes longer counts as failed, until it arrives after all. */
const PATIENCE_MS = 20_000;

export type LoadState = 'loaded' | 'failed';

interface Props extends Pick<ImageProps, 'accessibilityLabel' | 'contentFit' | 'style'> {
  photo: Pick<Photo, 'id' | 'uploadState'>;
  size: 'thumbnail' | 'full';
  onSettled: (state: LoadState) => void;
}

/** A photo that says whether it loaded. To try again, give it a new key. */
export function WatchedPhoto({ photo, size, onSettled, ...image }: Props): ReactElement {
  const latest = usePhotoSource(photo, size);
  // Once it shows, a new source could only take it away, as when the signal goes.
  const [shown, setShown] = useState<typeof latest>();
  const giveUp = useEffectEvent(() => onSettled('failed'));
  useEffect(() => {
    if (shown) return;
    const timer = setTimeout(giveUp, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <Image
      {...image}
      source={shown ?? latest}
      loading="eager"
      pointerEvents="none"
      onLoad={() => {
        setShown(shown ?? latest);
        onSettled('loaded');
      }}
      onError={() => onSettled('failed')}
    />
  );
}
