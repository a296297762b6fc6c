import { LIMITS } from '@smart-home/domain/rules/limits';
import { submitRefusal } from '@smart-home/domain/rules/jobs';
import { lacksInstaller } from '@smart-home/domain/rules/review';
import { unitName } from '@smart-home/domain/rules/wording';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { FormSheet } from '@/components/editing/FormSheet';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { TakerField } from '@/components/qa/TakerField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { useAssignees } from '@/queries/members';
import { submitForReview } from '@/queries/waysForward';
import { currentJob } from '@/services/edits';
import { RequestError } from '@/services/sync/requestError';
import { showToast } from '@/stores/toast';
import { type Ruling, RULINGS } from './kinds';

/** Asks a manager for the words that go with a waiver, a send-back or a refusal to redo. */
export function RulingSheet({ ruling, onClose }: { ruling: Ruling; onClose: () => void }): ReactElement {
  const { job, tasks, isLastOpen } = ruling;
  const kind = RULINGS[ruling.kind];
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const draft = (only && kind.draft?.(only)) ?? '';
  const [taskId, setTaskId] = useState(only?.id);
  const [words, setWords] = useState(draft);
  const [takerId, setTakerId] = useState<string>();
  const [tried, setTried] = useState(false);
  const round = useRef(job.reviewRound);
  const key = useRequestKey();
  const online = useOnline();
  const { run, busy, problem } = useAction();
  // A completed job does not say that its installer has left.
  const hasLeft = useAssignees().data?.every(({ value }) => value !== job.assigneeId);
  const needsTaker = kind.reopens && (lacksInstaller(job) || hasLeft);

  async function rule(thenReview: boolean): Promise<void> {
    setTried(true);
    const task = tasks.find(({ id }) => id === taskId);
    if (!task || !words.trim() || (needsTaker && !takerId)) return;
    const ruled = await kind
      .send({ id: task.id, jobId: job.id }, words, { reviewRound: round.current, assigneeId: takerId }, key)
      .catch(afterFailure);
    const reviews = thenReview && submitRefusal(ruled) === null;
    if (reviews) await submitForReview(ruled);
    onClose();
    if (reviews) router.push(`/qa/${job.id}`);
    else showToast(`${kind.done} “${task.title}” in ${unitName(job.unitLabel)}`);
  }

  // The message has told the manager what happened meanwhile, so a second try goes by the job as it now is.
  function afterFailure(error: unknown): never {
    const isStale = error instanceof RequestError && error.code === 'stale_round';
    if (isStale) round.current = currentJob(job.id)?.reviewRound ?? round.current;
    throw error;
  }

  const footer = (
    <>
      <SaveButton
        label={isLastOpen ? 'Waive and review' : kind.verb}
        busy={busy}
        problem={problem}
        submit={() => run(() => rule(isLastOpen === true))}
      />
      {isLastOpen && online && !busy && (
        <Button guarded variant="secondary" label="Waive only" onPress={() => run(() => rule(false))} />
      )}
    </>
  );
  return (
    <FormSheet
      title={`${kind.verb} · ${unitName(job.unitLabel)}`}
      dirty={words !== draft && !kind.usual?.includes(words)}
      onClose={onClose}
      footer={footer}
    >
      {only ? (
        <AppText variant="title">{only.title}</AppText>
      ) : (
        <SelectField
          label="Task"
          options={tasks.map(({ id, title }) => ({ value: id, label: title }))}
          value={taskId ?? ''}
          onChange={setTaskId}
          error={tried && !taskId ? 'Choose a task' : undefined}
        />
      )}
      {kind.usual && words.trim() === '' && (
        <Row wrap>
          {kind.usual.map((usual) => (
            <Chip key={usual} label={usual} onPress={() => setWords(usual)} />
          ))}
        </Row>
      )}
      <TextField
        label={kind.field}
        hint={kind.effect(job)}
        error={tried && !words.trim() ? kind.missing : undefined}
        multiline
        autoFocus={only !== undefined && draft === '' && !kind.usual}
        editable={!busy}
        maxLength={LIMITS.comment}
        value={words}
        onChangeText={setWords}
      />
      {needsTaker && (
        <TakerField
          job={job}
          value={takerId}
          error={tried && !takerId ? 'Choose who takes this unit' : undefined}
          onChange={setTakerId}
        />
      )}
    </FormSheet>
  );
}
