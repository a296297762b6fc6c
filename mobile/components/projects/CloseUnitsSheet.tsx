import { zodResolver } from '@hookform/resolvers/zod';
import { countOf } from '@smart-home/domain/rules/wording';
import { waiveMoveInsInput } from '@smart-home/domain/schemas/history';
import type { Job } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormSheet } from '@/components/editing/FormSheet';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { NO_MOVE_IN } from '@/components/tasks/reasons';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chips';
import { FormText } from '@/components/ui/FormText';
import { Row } from '@/components/ui/Layout';
import { useSubmit } from '@/hooks/useSubmit';
import { waiveMoveIns } from '@/queries/waysForward';
import type { BulkSheetProps } from './OutcomeLine';
import { named } from './UnitsPreview';

const reasonInput = waiveMoveInsInput.pick({ reason: true });

/** Completes approved units that are vacant or already occupied, by waiving their move-ins. */
export function CloseUnitsSheet({
  jobs: selected,
  onDone,
  onClose,
}: BulkSheetProps & { jobs: Job[] }): ReactElement {
  // As they were on opening, so that a unit approved meanwhile is not closed unseen.
  const [all] = useState(selected);
  const jobs = all.filter(({ status }) => status === 'approved');
  const form = useForm({ resolver: zodResolver(reasonInput), defaultValues: { reason: '' } });
  const { field } = useController({ control: form.control, name: 'reason' });
  const isTyped = field.value.trim() !== '' && !NO_MOVE_IN.includes(field.value);
  const key = useRequestKey();

  const saving = useSubmit(form, async ({ reason }) => {
    const closed = await waiveMoveIns(
      jobs.map(({ id }) => id),
      reason,
      key,
    );
    onDone({ done: `Closed ${countOf(closed.length, 'unit')}`, skipped: all.length - closed.length });
  });

  return (
    <FormSheet
      title="Close without move-in"
      dirty={isTyped}
      onClose={onClose}
      footer={<SaveButton label={`Close ${countOf(jobs.length, 'unit')}`} {...saving} />}
    >
      <AppText variant="strong">{named(jobs.map(({ unitLabel }) => unitLabel))}</AppText>
      {!isTyped && (
        <Row wrap>
          {NO_MOVE_IN.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => field.onChange(reason)} />
          ))}
        </Row>
      )}
      <FormText
        control={form.control}
        name="reason"
        label="Reason"
        hint="Each is completed, and its move-in reads “Waived”. Send that task back if a resident comes later."
      />
      {jobs.length < all.length && <AppText ink="muted">Jobs that are not approved are skipped.</AppText>}
    </FormSheet>
  );
}
