import { zodResolver } from '@hookform/resolvers/zod';
import { moveInDateDoubt } from '@smart-home/domain/rules/moveIn';
import {
  type MoveIn,
  type Resident,
  type ResidentForm,
  residentInput,
} from '@smart-home/domain/schemas/moveIn';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DemoMark } from '@/components/pairing/DemoMark';
import { usePlatformObstacle } from '@/components/pairing/usePlatformObstacle';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice, Problem } from '@/components/ui/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { useToday } from '@/hooks/useSync';
import { sendMoveIn } from '@/queries/moveIns';
import { buzz } from '@/services/haptics';
import { residentDrafts } from '@/stores/memoryOnly';
import { EraseResident } from './EraseResident';
import { ResidentFacts } from './ResidentFacts';
import { ResidentFields } from './ResidentFields';

/** `ended` is the earlier move-in, refused or withdrawn, once it has loaded. */
export function MoveInForm({ job, task, ended }: TaskProps & { ended: MoveIn | undefined }): ReactElement {
  const obstacle = usePlatformObstacle();
  const today = useToday();
  const blank = { firstName: '', lastName: '', email: '', phone: '', moveInDate: today };
  const form = useForm<ResidentForm, unknown, Resident>({
    resolver: zodResolver(residentInput),
    defaultValues: residentDrafts.get(job.id) ?? blank,
  });
  const [confirming, setConfirming] = useState<Resident>();
  const doubt = confirming && moveInDateDoubt(confirming.moveInDate, today);
  const { submit, busy, problem, setProblem } = useSubmit(form, async (resident) => {
    const body = { ...resident, jobId: job.id, confirmed: doubt !== undefined };
    const { state } = await sendMoveIn(body).finally(() => setConfirming(undefined));
    if (state !== 'failed') residentDrafts.delete(job.id);
    if (state !== 'pending') buzz(state === 'done' ? 'success' : 'error');
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => residentDrafts.set(job.id, values),
      }),
    [form, job.id],
  );
  // After an app restart, only the server still has what was typed.
  useEffect(() => {
    if (ended && !residentDrafts.has(job.id)) form.reset(ended);
  }, [form, job.id, ended]);

  const review = form.handleSubmit((resident) => {
    Keyboard.dismiss();
    setProblem(undefined);
    setConfirming(resident);
  });
  const footer = (
    <>
      <Problem message={problem} />
      <Button label="Move in resident" icon={KeyRound} disabledBecause={obstacle} onPress={review} guarded />
    </>
  );
  return (
    // Remounted for each new refusal, which scrolls back up to it.
    <TaskFrame key={job.moveIn?.id} job={job} task={task} footer={footer}>
      {job.moveIn?.withdrawn && (
        <Notice role="status" tone="pending" title="Move-in withdrawn" message="Nobody is moved in here." />
      )}
      {job.moveIn && !job.moveIn.withdrawn && (
        <Notice role="alert" tone="failed" title="Move-in refused" message={(ended ?? job.moveIn).message}>
          <DemoMark />
        </Notice>
      )}
      <ResidentFields form={form} />
      <EraseResident moveIn={ended} />
      {confirming && (
        <ConfirmSheet
          title="Move this resident in?"
          message="This gives them control of the unit’s devices, and only a manager can take that back."
          confirmLabel={doubt ? 'Confirm with this date' : 'Confirm move-in'}
          busy={busy}
          onConfirm={submit}
          onClose={() => setConfirming(undefined)}
        >
          {doubt && <Notice role="alert" tone="pending" title="Check the date" message={doubt} />}
          <ResidentFacts job={job} resident={confirming} />
        </ConfirmSheet>
      )}
    </TaskFrame>
  );
}
