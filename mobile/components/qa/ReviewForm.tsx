import type { ReviewItem } from '@smart-home/domain/rules/reviewOrder';
import { countOf, unitName } from '@smart-home/domain/rules/wording';
import { wrongPhotoIds } from '@smart-home/domain/rules/wrongPhotos';
import type { HistoryEntry } from '@smart-home/domain/schemas/history';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReviewInput } from '@smart-home/domain/schemas/review';
import type { Task } from '@smart-home/domain/schemas/task';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { FoldRow } from '@/components/ui/FoldRow';
import { Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { JobHistory } from '@/components/waysForward/JobHistory';
import { RulingSheet } from '@/components/waysForward/RulingSheet';
import { useOnline } from '@/hooks/useSync';
import { type PlacedMark, setMark, useMarks } from '@/stores/marks';
import { useMember } from '@/stores/session';
import { joinComments } from './CommentField';
import { decisionOn, deletionMarkId } from './decision';
import { useDraft } from './drafts';
import { Exceptions } from './Exceptions';
import { LoadFailure } from './LoadFailure';
import { Lock } from './Lock';
import { type OnMark, standsApproved } from './marking';
import { Tiles } from './PhotoTiles';
import { PhotoVerdict } from './PhotoVerdict';
import { submissionLook } from './QueueCard';
import { TakerField } from './TakerField';
import { TaskGrid } from './TaskCard';
import { TaskReview } from './TaskReview';
import { UnitGallery } from './UnitGallery';
import { UnsentComments } from './UnsentComments';
import { useEvidence } from './useEvidence';

const OVERTAKEN = 'This unit went back and was submitted again since you opened it. This is its new round.';

interface Props {
  job: JobDetail;
  /** The round that the manager opened is over. */
  overtaken: boolean;
  busy: boolean;
  problem: string | undefined;
  onDecide: (job: JobDetail, input: ReviewInput) => void;
}

export const ReviewForm = memo(function ReviewForm(props: Props): ReactElement {
  const { job, overtaken, busy, problem, onDecide } = props;
  const { id: memberId } = useMember();
  const online = useOnline();
  const storage = useMarks((state) => state.storage);
  const evidence = useEvidence(job);
  const draft = useDraft(job);
  const [takerId, setTakerId] = useState<string>();
  const [unfolded, setUnfolded] = useState(false);
  const [viewing, setViewing] = useState<string>();
  const [declining, setDeclining] = useState<Task>();

  const { items, loads } = evidence;
  const { marks } = draft;
  const tiles = useMemo(() => ({ loads, onView: setViewing }), [loads]);
  const decision = decisionOn(job, evidence, draft, takerId);
  const approved = items.filter(standsApproved);
  const toJudge = items.filter((item) => !standsApproved(item));
  // A task marked Reject stays in view when the rest are folded.
  const approvedShown = approved.filter(({ task }) => unfolded || marks[task.id]?.verdict === 'rejected');

  // The keyboard gets past the Lock.
  const locked = useRef(false);
  useLayoutEffect(() => void (locked.current = busy), [busy]);
  const onMark = useCallback<OnMark>(
    (taskId, mark) => {
      if (!locked.current) setMark({ memberId, jobId: job.id, round: job.reviewRound, taskId }, mark);
    },
    [memberId, job.id, job.reviewRound],
  );
  function reuse(earlier: PlacedMark): void {
    if (busy) return;
    const { taskId, mark } = earlier;
    const comment = joinComments(marks[taskId]?.comment ?? '', mark.comment);
    onMark(taskId, { ...marks[taskId], verdict: 'rejected', comment });
    setMark(earlier);
  }
  const card = (item: ReviewItem): ReactElement => (
    <TaskReview
      key={item.task.id}
      item={item}
      mark={marks[item.task.id]}
      earlierWrongIds={item.before && wrongPhotoIds(job, item.task)}
      onMark={onMark}
      onDecline={setDeclining}
    />
  );
  function seenTick(entry: HistoryEntry): ReactElement {
    const id = deletionMarkId(entry);
    const toggle = (): void => onMark(id, marks[id] ? undefined : { verdict: 'approved', comment: '' });
    return <CheckRow label="I have seen this" checked={id in marks} onToggle={toggle} />;
  }

  const footer = (
    <>
      <LoadFailure gaps={[...toJudge, ...approvedShown].map(evidence.gapIn)} onRetry={evidence.retry} />
      {storage === 'failed' && (
        <Problem message="Your verdicts are not saved on this device. Send them before you leave." />
      )}
      <Problem message={problem} />
      {decision.needsTaker && !busy && <TakerField job={job} value={takerId} onChange={setTakerId} />}
      <Button
        guarded
        label={busy ? 'Sending…' : decision.label}
        variant={decision.sendsBack ? 'danger' : 'primary'}
        disabled={busy || storage === 'loading'}
        disabledBecause={
          online ? decision.obstacle : 'Connect to send your decision. Your verdicts are kept.'
        }
        onPress={() => onDecide(job, decision.input)}
      />
    </>
  );
  return (
    <Pane footer={footer}>
      <Row wrap>
        <AppText role="heading" aria-level={2} variant="page">
          {unitName(job.unitLabel)}
        </AppText>
        <AppText variant="caption" ink="muted" style={styles.place}>
          {[job.propertyName, job.assigneeName].filter(Boolean).join(' · ')}
        </AppText>
        <Tag {...submissionLook(job)} />
      </Row>
      {overtaken && <Notice role="alert" tone="pending" message={OVERTAKEN} />}
      <Lock locked={busy}>
        <UnsentComments job={job} unsent={draft.unsent} onReuse={reuse} />
        <Exceptions job={job} underDeletion={seenTick} />
        <Tiles value={tiles}>
          <TaskGrid items={toJudge} card={card} />
          {approved.length > 0 && (
            <FoldRow
              icon={CircleCheck}
              tone="done"
              label={`${countOf(approved.length, 'task')} approved earlier`}
              open={unfolded}
              onToggle={() => setUnfolded(!unfolded)}
            />
          )}
          <TaskGrid items={approvedShown} card={card} />
        </Tiles>
      </Lock>
      {job.notes !== '' && <Notice tone="progress" title="Manager’s notes" message={job.notes} />}
      <JobHistory job={job} />
      {viewing && (
        <UnitGallery
          unitLabel={job.unitLabel}
          items={[...toJudge, ...approved]}
          firstId={viewing}
          onClose={() => setViewing(undefined)}
        >
          {(shot) => <PhotoVerdict shot={shot} mark={marks[shot.item.task.id]} onMark={onMark} />}
        </UnitGallery>
      )}
      {declining && (
        <RulingSheet
          ruling={{ kind: 'decline', job, tasks: [declining] }}
          onClose={() => setDeclining(undefined)}
        />
      )}
    </Pane>
  );
});

const styles = StyleSheet.create({ place: { flexGrow: 1, flexBasis: 100 } });
