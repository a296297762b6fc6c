import type { HistoryEntry } from '@smart-home/domain/schemas/history';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { ON_HOLD, SENT_BACK, type StatusLook, TASK_STATUS, WAIVED } from '@/constants/statuses';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';

export const HISTORY_LOOK: Record<HistoryEntry['kind'], StatusLook> = {
  blocked: TASK_STATUS.blocked,
  held: ON_HOLD,
  redo_asked: { label: 'Redo asked', tone: 'pending' },
  redo_declined: { label: 'Redo declined', tone: 'waiting' },
  sent_back: SENT_BACK,
  waived: WAIVED,
  task_deleted: { label: 'Task deleted', tone: 'failed' },
  device_moved: { label: 'Device moved away', tone: 'pending' },
  device_removed: { label: 'Device removed', tone: 'waiting' },
  move_in_corrected: { label: 'Corrected', tone: 'waiting' },
  move_in_withdrawn: { label: 'Withdrawn', tone: 'failed' },
  resident_erased: { label: 'Details erased', tone: 'waiting' },
};

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const organization = useOrganization();
  return (
    <Card>
      <Column gap="xs">
        <Row spread>
          <Column grow>
            <AppText variant="strong">{entry.title ?? 'Can’t do this unit'}</AppText>
          </Column>
          <Tag {...HISTORY_LOOK[entry.kind]} />
        </Row>
        <AppText variant="caption" ink="muted">
          {`${entry.memberName} · ${dateTime(entry.at, organization)}`}
        </AppText>
        {entry.reason !== '' && <AppText>{entry.reason}</AppText>}
      </Column>
    </Card>
  );
}
