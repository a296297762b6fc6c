import { zodResolver } from '@hookform/resolvers/zod';
import { moveInDateDoubt } from '@smart-home/domain/rules/moveIn';
import {
  type MoveIn,
  type Resident,
  type ResidentForm,
  residentInput,
} from '@smart-home/domain/schemas/moveIn';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/editing/FormSheet';
import { SaveButton } from '@/components/editing/SaveButton';
import { Notice } from '@/components/ui/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { useToday } from '@/hooks/useSync';
import { correctMoveIn } from '@/queries/moveIns';
import { ResidentFields } from './ResidentFields';

export function CorrectionSheet({ moveIn, onClose }: { moveIn: MoveIn; onClose: () => void }): ReactElement {
  const { firstName, lastName, email, phone, moveInDate } = moveIn;
  // Fields that are not typed in follow a colleague's correction, so saving cannot undo it.
  const form = useForm<ResidentForm, unknown, Resident>({
    resolver: zodResolver(residentInput),
    values: { firstName, lastName, email: email ?? '', phone: phone ?? '', moveInDate },
    resetOptions: { keepDirtyValues: true },
  });
  const date = useWatch({ control: form.control, name: 'moveInDate' });
  const today = useToday();
  const doubt = date && date !== moveInDate ? moveInDateDoubt(date, today) : undefined;
  const { submit, busy, problem } = useSubmit(form, (resident) =>
    correctMoveIn(moveIn, { ...resident, confirmed: doubt !== undefined }).then(onClose),
  );
  const footer = (
    <>
      {doubt && <Notice role="alert" tone="pending" title="Check the date" message={doubt} />}
      <SaveButton label={doubt ? 'Send with this date' : 'Send correction'} {...{ submit, busy, problem }} />
    </>
  );
  const dirty = Object.keys(form.formState.dirtyFields).length > 0;
  return (
    <FormSheet title="Correct the move-in" dirty={dirty} footer={footer} onClose={onClose}>
      <ResidentFields form={form} />
    </FormSheet>
  );
}
