import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { RequestError } from '@/services/sync/requestError';
import { type Action, useAction } from './useAction';

/** `useAction` for a form: it validates first, and puts the server's complaints under their fields. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown> | void,
): Omit<Action, 'run'> & { submit: () => Promise<void> } {
  const { run, ...state } = useAction();
  const sendValid = async (values: Output): Promise<void> => {
    try {
      await send(values);
    } catch (error) {
      const fields = Object.entries((error instanceof RequestError && error.fields) || {});
      const own = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
      if (own.length === 0) throw error;
      for (const [name, message] of own) form.setError(name as Path<Input>, { message });
    }
  };
  return { ...state, submit: () => run(form.handleSubmit(sendValid)) };
}
