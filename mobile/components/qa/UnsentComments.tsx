import { taskIn } from '@smart-home/domain/rules/jobs';
import { sendBackRefusal } from '@smart-home/domain/rules/sendBack';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { sendBack } from '@/queries/waysForward';
import { type PlacedMark, setMark } from '@/stores/marks';
import { showToast } from '@/stores/toast';

interface Props {
  job: JobDetail;
  unsent: PlacedMark[];
  /** For a unit that is under review again, where the comment can go into that review. */
  onReuse?: (placed: PlacedMark) => void;
}

function obstacleTo(job: JobDetail, taskId: string): string | undefined {
  const task = taskIn(job, taskId);
  if (!task) return 'This task was deleted.';
  if (task.status !== 'done')
    return 'This task is being redone already. Your comment waits for its next review.';
  return sendBackRefusal(job, task)?.message;
}

/** What a manager had typed when someone else decided first. It stays until it is sent or discarded. */
export function UnsentComments({ job, unsent, onReuse }: Props): ReactElement | null {
  const { run, busy, problem } = useAction();
  const online = useOnline();
  if (unsent.length === 0) return null;
  const sendable = unsent.filter(({ taskId }) => !obstacleTo(job, taskId));

  async function sendAll(): Promise<void> {
    let { reviewRound } = job;
    for (const { taskId, mark } of new Map(sendable.map((placed) => [placed.taskId, placed])).values()) {
      ({ reviewRound } = await sendBack(
        { id: taskId, jobId: job.id },
        { comment: mark.comment, reviewRound },
      ));
    }
    showToast('Sent back with your comments');
  }

  return (
    <Notice tone="pending" title="Your comments were not sent">
      {unsent.map((placed) => {
        const title = taskIn(job, placed.taskId)?.title ?? 'A deleted task';
        const obstacle = obstacleTo(job, placed.taskId);
        return (
          <Column key={`${placed.round} ${placed.taskId}`} gap="xs">
            <Row>
              <Column gap="xs" grow>
                <AppText variant="strong">{title}</AppText>
                <AppText selectable>{placed.mark.comment}</AppText>
              </Column>
              <Button
                guarded
                variant="link"
                label="Discard"
                name={`Discard the comment on ${title}`}
                disabled={busy}
                onPress={() => setMark(placed)}
              />
            </Row>
            {obstacle && <AppText variant="caption">{obstacle}</AppText>}
            {onReuse && !obstacle && (
              <Button
                variant="secondary"
                label="Reject with this comment"
                name={`Reject with this comment: ${title}`}
                onPress={() => onReuse(placed)}
              />
            )}
          </Column>
        );
      })}
      <Problem message={problem} />
      {!onReuse && sendable.length > 0 && (
        <Button
          guarded
          variant="danger"
          label={sendable.length > 1 ? `Send these ${sendable.length} tasks back` : 'Send this task back'}
          busy={busy}
          disabledBecause={online ? undefined : 'Connect to send. Your comments are kept.'}
          onPress={() => run(sendAll)}
        />
      )}
    </Notice>
  );
}
