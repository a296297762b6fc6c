import type { Resident, ResidentForm } from '@smart-home/domain/schemas/moveIn';
import { type ReactElement, useEffect } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { FormText } from '@/components/ui/FormText';
import { EMAIL_KEYS } from '@/components/ui/TextField';

export function ResidentFields({
  form,
}: {
  form: UseFormReturn<ResidentForm, unknown, Resident>;
}): ReactElement {
  const { control } = form;
  const date = useController({ control, name: 'moveInDate' });
  // Either contact is enough, so typing a phone number clears the email field's error.
  const phone = useWatch({ control, name: 'phone' });
  useEffect(() => {
    if (form.getFieldState('email').invalid) void form.trigger('email');
  }, [form, phone]);

  // The phone would offer its owner's details, and would "correct" a name that it does not know.
  const keys = (next?: keyof ResidentForm): TextInputProps => ({
    autoComplete: 'off',
    autoCorrect: false,
    ...(next && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    }),
  });
  return (
    <>
      <FormText
        control={control}
        name="firstName"
        label="First name"
        autoCapitalize="words"
        {...keys('lastName')}
      />
      <FormText
        control={control}
        name="lastName"
        label="Last name"
        autoCapitalize="words"
        {...keys('email')}
      />
      <FormText
        control={control}
        name="email"
        label="Email"
        hint="Give an email, a phone number or both"
        {...EMAIL_KEYS}
        {...keys('phone')}
      />
      <FormText control={control} name="phone" label="Phone" inputMode="tel" {...keys()} />
      <DateField
        label="Move-in date"
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
    </>
  );
}
