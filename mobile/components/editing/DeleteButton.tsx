import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { api } from '@/services/http';
import { useRequestKey } from './useRequestKey';

interface Props {
  label: string;
  question: string;
  consequence: string;
  path: string;
  onDeleted: () => Promise<void>;
}

export function DeleteButton({ label, question, consequence, path, onDeleted }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const once = useRequestKey();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.delete(path, undefined, once),
    onSuccess: onDeleted,
  });
  return (
    <>
      <Button variant="link" icon={Trash} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={question}
          message={consequence}
          confirmLabel="Delete"
          busy={isPending}
          problem={error?.message}
          onConfirm={mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
