import { LIMITS } from '@smart-home/domain/rules/limits';
import { blockerNote } from '@smart-home/domain/rules/troubleshoot';
import type { Guide, TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import { type ReactElement, useRef, useState } from 'react';
import type { TaskProps } from '@/components/tasks/runner';
import { toolFor } from '@/components/tasks/TaskTools';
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
import { changeDraft, draftAt } from '@/stores/drafts';
import { useMember } from '@/stores/session';
import { shieldTap } from '@/stores/tapShield';
import { showToast } from '@/stores/toast';
import { FollowUp, type Offer, REASON_FORMS } from './FollowUp';
import { useTroubleshooting } from './useTroubleshooting';

export function GuideSteps({ job, task }: TaskProps): ReactElement {
  const { guides, guide, openGuide, tried, toggle, note, setNote, record } = useTroubleshooting(task);
  const { run, problem } = useAction();
  const tool = toolFor({ job, task }, useMember().role);
  const [offer, setOffer] = useState<Offer>();
  const recorded = useRef(false);
  const lastPairing = task.pairings.at(-1);

  const leave = (): void => {
    shieldTap();
    goBack(`/jobs/${job.id}/tasks/${task.id}`);
  };

  const finish = (outcome: TroubleshootLog['outcome']): Promise<void> =>
    run(() => {
      if (recorded.current) return;
      record(outcome);
      recorded.current = true;
      shieldTap();
      if (outcome === 'resolved' && tool === 'resume') return setOffer(tool);
      if (outcome === 'unresolved' && (tool === 'block' || tool === 'redo')) {
        // A reason that the installer has begun is theirs, as is that of a task that is blocked already.
        const { place } = REASON_FORMS[tool](task);
        if (!draftAt(place)?.text) changeDraft(place, { text: blockerNote(tried, note) });
        return setOffer(tool);
      }
      showToast('Troubleshooting recorded');
      leave();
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
        <Notice tone="pending" title="Last pairing" message={lastPairing.message} />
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
      {offer && <FollowUp offer={offer} task={task} onClose={leave} />}
    </Pane>
  );
}

/** The category is shorter, where it is enough to tell a guide from the others. */
function chipLabel({ deviceCategory, title }: Guide, guides: Guide[]): string {
  const alone = guides.filter((other) => other.deviceCategory === deviceCategory).length === 1;
  return alone ? capitalized(deviceCategory ?? 'general') : title;
}
