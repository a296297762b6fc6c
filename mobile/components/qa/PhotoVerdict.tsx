import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckRow } from '@/components/ui/CheckRow';
import { Column, Row } from '@/components/ui/Layout';
import { withVerdict, wrongIdsOf } from './marking';
import { MarkButtons, MarkComment, type Marking } from './TaskReview';
import type { Shot } from './UnitGallery';

/** A task's verdict from inside the gallery. Marking a photo wrong rejects its task. */
export function PhotoVerdict({ shot, ...rest }: Omit<Marking, 'item'> & { shot: Shot }): ReactElement {
  const { photo, item, replaced } = shot;
  const { mark, onMark } = rest;
  const wrongIds = wrongIdsOf(mark);
  const isWrong = wrongIds.includes(photo.id);

  function toggle(): void {
    const photoIds = isWrong ? wrongIds.filter((id) => id !== photo.id) : [...wrongIds, photo.id];
    onMark(item.task.id, { ...withVerdict(item, mark, 'rejected'), photoIds });
  }

  return (
    <View>
      <Row>
        <Column grow>
          {replaced ? (
            <AppText ink="muted">Removed in the rework</AppText>
          ) : (
            <CheckRow label="Wrong photo" checked={isWrong} onToggle={toggle} />
          )}
        </Column>
        <MarkButtons item={item} {...rest} />
      </Row>
      <MarkComment item={item} {...rest} />
    </View>
  );
}
