import { unitName } from '@smart-home/domain/rules/wording';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import type { QueuedEdit } from '@/services/sync/state';
import { useSyncStore } from '@/stores/sync';
import { type Discarding, SetAsideTask } from './SetAsideTask';
import { useRetry } from './useRetry';
import { distinct, workLines } from './wording';

interface Props {
  first: QueuedEdit;
  edits: QueuedEdit[];
  onDiscard: (what: Discarding) => void;
}

/** One job's refused work, task by task. */
export function SetAsideCard({ first: { jobId, unitLabel }, edits, onDiscard }: Props): ReactElement {
  const job = useSyncStore(({ jobs }) => jobs[jobId]);
  const { retry, busy, problem, note } = useRetry(jobId);
  const unit = unitName(unitLabel);
  const lines = workLines(edits, job);
  const reasons = distinct(edits.map(({ setAside }) => setAside?.message));
  const isMany = lines.length > 1;
  const shared = reasons.length === 1 ? reasons[0] : undefined;

  return (
    <Card tone="failed">
      <Row spread>
        <AppText variant="title">{unit}</AppText>
        <Tag tone="failed" label="Set aside" />
      </Row>
      {shared ? <AppText>{shared}</AppText> : null}
      {lines.map((line) => (
        <SetAsideTask
          key={line.part}
          jobId={jobId}
          job={job}
          line={line}
          showReasons={!shared}
          isOneOfMany={isMany}
          onDiscard={() => onDiscard({ jobId, part: line.part, name: `“${line.title}” in ${unit}` })}
        />
      ))}
      <Problem message={problem} />
      {note ? <Notice role="status" tone="progress" message={note} /> : null}
      <Row>
        <Button
          grow
          variant="secondary"
          label={isMany ? 'Discard all' : 'Discard'}
          name={isMany ? `Discard all in ${unit}` : `Discard ${unit}`}
          onPress={() => onDiscard({ jobId, name: unit })}
        />
        <Button
          grow
          label={isMany ? 'Retry all' : 'Retry'}
          name={isMany ? `Retry all in ${unit}` : `Retry ${unit}`}
          busy={busy}
          onPress={() => retry()}
        />
      </Row>
    </Card>
  );
}
