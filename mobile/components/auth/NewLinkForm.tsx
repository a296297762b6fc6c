import { zodResolver } from '@hookform/resolvers/zod';
import { magicLinkInput } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormText } from '@/components/ui/FormText';
import { EMAIL_KEYS } from '@/components/ui/TextField';
import { LinkRequest } from './LinkRequest';

export function NewLinkForm(): ReactElement {
  const form = useForm({ resolver: zodResolver(magicLinkInput), defaultValues: { email: '' } });
  return (
    <>
      <FormText control={form.control} name="email" label="Email" {...EMAIL_KEYS} />
      <LinkRequest form={form} label="Send me a new link" />
    </>
  );
}
