import { zodResolver } from '@hookform/resolvers/zod';
import { organizationInput } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { changeOrganization } from '@/queries/organization';
import { useOrganization } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { TimeZoneField } from './TimeZoneField';
import { findZone } from './zones';

export function TimeZoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name, timeZone } = useOrganization();
  const form = useForm({
    resolver: zodResolver(organizationInput),
    defaultValues: { timeZone: findZone(timeZone)?.value ?? '' },
  });
  const { submit, busy, problem } = useSubmit(form, async (values) => {
    await changeOrganization(values);
    showToast('Time zone saved');
    onClose();
  });
  return (
    <Sheet
      title="Change the time zone"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Problem message={problem} />
          <Button label="Save time zone" busy={busy} onPress={submit} />
        </>
      }
    >
      <AppText ink="muted">
        It decides when the day begins for everyone in {name}. Jobs and deadlines keep their dates.
      </AppText>
      <TimeZoneField control={form.control} name="timeZone" />
    </Sheet>
  );
}
