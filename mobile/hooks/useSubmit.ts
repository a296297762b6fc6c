import { type BaseSyntheticEvent, useRef } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { messageOf } from '@/services/format';
import { RequestError } from '@/services/http';

interface Submit {
  submit: (event?: BaseSyntheticEvent) => Promise<void>;
  busy: boolean;
  /** A failure that belongs to no one field. */
  problem: string | undefined;
}

/** Sends a form once however often it is tapped, and puts the server's complaints under their fields. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown> | void,
): Submit {
  const sending = useRef(false);

  const report = (error: unknown): void => {
    const fields = Object.entries((error instanceof RequestError && error.fields) || {});
    const own = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of own) form.setError(name as Path<Input>, { message });
    if (own.length === 0) form.setError('root', { message: messageOf(error) });
  };

  const submit = async (): Promise<void> => {
    if (sending.current) return;
    sending.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await send(values);
      } catch (error) {
        report(error);
      }
    })();
    sending.current = false;
  };

  return { submit, busy: form.formState.isSubmitting, problem: form.formState.errors.root?.message };
}
