import { zodResolver } from '@hookform/resolvers/zod';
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
import { ResidentFacts } from './ResidentFacts';
import { ResidentFields } from './ResidentFields';

/** `refused` is the earlier move-in, once it has loaded. */
export function MoveInForm({
  job,
  task,
  refused,
}: TaskProps & { refused: MoveIn | undefined }): ReactElement {
  const obstacle = usePlatformObstacle();
  const blank = { firstName: '', lastName: '', email: '', phone: '', moveInDate: useToday() };
  const form = useForm<ResidentForm, unknown, Resident>({
    resolver: zodResolver(residentInput),
    defaultValues: residentDrafts.get(job.id) ?? blank,
  });
  const [confirming, setConfirming] = useState<Resident>();
  const { submit, busy, problem, setProblem } = useSubmit(form, async (resident) => {
    const { state } = await sendMoveIn(job.id, resident).finally(() => setConfirming(undefined));
    if (state === 'done') residentDrafts.delete(job.id);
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
    if (refused && !residentDrafts.has(job.id)) form.reset(refused);
  }, [form, job.id, refused]);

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
      {job.moveIn && (
        <Notice role="alert" tone="failed" title="Move-in refused" message={(refused ?? job.moveIn).message}>
          <DemoMark />
        </Notice>
      )}
      <ResidentFields form={form} />
      {confirming && (
        <ConfirmSheet
          title="Move this resident in?"
          message="This gives them control of the unit’s devices, and cannot be undone in this app."
          confirmLabel="Confirm move-in"
          busy={busy}
          onConfirm={submit}
          onClose={() => setConfirming(undefined)}
        >
          <ResidentFacts job={job} resident={confirming} />
        </ConfirmSheet>
      )}
    </TaskFrame>
  );
}
