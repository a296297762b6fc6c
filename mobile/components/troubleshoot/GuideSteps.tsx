import { canWork } from '@smart-home/domain/rules/jobs';
import { LIMITS } from '@smart-home/domain/rules/limits';
import { blockerNote } from '@smart-home/domain/rules/troubleshoot';
import type { Guide, TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import { type ReactElement, useRef, useState } from 'react';
import { BlockSheet } from '@/components/tasks/BlockSheet';
import type { TaskProps } from '@/components/tasks/runner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { Chips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { capitalized } from '@/services/format';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/toast';
import { useTroubleshooting } from './useTroubleshooting';

export function GuideSteps({ job, task }: TaskProps): ReactElement {
  const { guides, guide, openGuide, tried, toggle, record } = useTroubleshooting(task);
  const { run, problem } = useAction();
  const [note, setNote] = useState('');
  const [blocking, setBlocking] = useState(false);
  const recorded = useRef(false);
  const taskPath = `/jobs/${job.id}/tasks/${task.id}` as const;
  const lastPairing = task.pairings.at(-1);

  const finish = (outcome: TroubleshootLog['outcome']): Promise<void> =>
    run(() => {
      if (recorded.current) return;
      record(outcome, note);
      recorded.current = true;
      if (outcome === 'unresolved' && canWork(job, task)) return setBlocking(true);
      showToast('Troubleshooting recorded');
      goBack(taskPath);
    });

  const footer = (
    <>
      <Problem message={problem} />
      <Row>
        <Button grow variant="secondary" label="Unresolved" onPress={() => finish('unresolved')} guarded />
        <Button grow label="Resolved" onPress={() => finish('resolved')} guarded />
      </Row>
    </>
  );
  return (
    <Pane footer={footer}>
      <Chips
        label="Guide"
        options={guides.map((each) => ({ value: each.id, label: chipLabel(each, guides) }))}
        value={guide.id}
        onChange={openGuide}
      />
      <Column gap="xs">
        <AppText role="heading" aria-level={2} variant="page">
          {guide.title}
        </AppText>
        <AppText ink="muted">Troubleshoot “{task.title}”. Tick each step that you try.</AppText>
      </Column>
      {lastPairing?.state === 'failed' && (
        <Notice tone="failed" title="Last pairing" message={lastPairing.message} />
      )}
      <Column gap="sm">
        {guide.steps.map((step, index) => (
          <CheckRow key={index} label={step} checked={tried.includes(step)} onToggle={() => toggle(step)} />
        ))}
      </Column>
      <TextField
        label="What you found (optional)"
        multiline
        maxLength={LIMITS.comment}
        value={note}
        onChangeText={setNote}
      />
      {blocking && (
        <BlockSheet
          jobId={job.id}
          taskId={task.id}
          draft={blockerNote(tried, note)}
          onClose={() => goBack(taskPath)}
          onBlocked={() => showToast('Marked blocked')}
        />
      )}
    </Pane>
  );
}

/** The category is shorter, where it is enough to tell a guide from the others. */
function chipLabel({ deviceCategory, title }: Guide, guides: Guide[]): string {
  const alone = guides.filter((other) => other.deviceCategory === deviceCategory).length === 1;
  return alone ? capitalized(deviceCategory ?? 'general') : title;
}
