import type { ReviewItem } from '@smart-home/domain/rules/reviewOrder';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Photo } from '@smart-home/domain/schemas/photo';
import { type ReactElement, type ReactNode, useState } from 'react';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { AppText } from '@/components/ui/AppText';
import { FlagLine } from './TaskCard';

export interface Shot {
  photo: Photo;
  item: ReviewItem;
  /** It was removed in the rework. */
  replaced: boolean;
}

interface Props {
  unitLabel: string;
  items: ReviewItem[];
  firstId: string;
  onClose: () => void;
  /** What can be done about the photo in view. */
  children: (shot: Shot) => ReactNode;
}

function shotsOf(item: ReviewItem): Shot[] {
  const { photos } = item.task;
  const gone = item.before?.photos.filter(({ id }) => !photos.some((kept) => kept.id === id)) ?? [];
  return [...gone, ...photos].map((photo) => ({ photo, item, replaced: gone.includes(photo) }));
}

/** Every photo of a unit, in the order of its review. */
export function UnitGallery({ unitLabel, items, firstId, onClose, children }: Props): ReactElement {
  const shots = new Map(items.flatMap(shotsOf).map((shot) => [shot.photo.id, shot]));
  // A flag that arrives reorders the review, and must not change the photo in view.
  const [photos] = useState(() => [...shots.values()].map(({ photo }) => photo));

  function headingOf({ id }: Photo): string {
    const shot = shots.get(id);
    return `${shot?.replaced ? 'Before: ' : ''}${shot?.item.task.title ?? ''}`;
  }
  function under({ id }: Photo): ReactNode {
    const shot = shots.get(id);
    if (!shot) return null;
    const { task, flags } = shot.item;
    return (
      <>
        {flags
          .filter(({ photoIds }) => photoIds?.includes(id) ?? true)
          .map((flag) => (
            <FlagLine key={flag.id} flag={flag} />
          ))}
        {task.instructions !== '' && (
          <AppText variant="caption" ink="muted">
            {task.instructions}
          </AppText>
        )}
        {children(shot)}
      </>
    );
  }

  return (
    <PhotoViewer
      photos={photos}
      title={unitName(unitLabel)}
      first={photos.findIndex(({ id }) => id === firstId)}
      headingOf={headingOf}
      onClose={onClose}
    >
      {under}
    </PhotoViewer>
  );
}
