import { authApi, passwordChange } from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/Toasts';
import { Field } from '@/components/form/Field';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/layout/Sheet';
import { Hint } from '@/components/Text';
import { useWrite } from '@/providers/writes';

/** Not a draft form: a password is never saved on the device. */
export function ChangePassword({ onClose }: { onClose: () => void }) {
  const write = useWrite(authApi.changePassword, 'password');
  const toast = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = handleSubmit(async (body) => {
    const outcome = await write.send({ body });
    if (!outcome.ok) return setError('root', { message: outcome.problem });
    toast('Your password is changed.');
    onClose();
  });
  return (
    <Sheet title="Change password" onClose={onClose}>
      <Page>
        <Field
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          secureTextEntry
        />
        <Field
          control={control}
          name="newPassword"
          label="New password"
          autoComplete="new-password"
          secureTextEntry
        />
        <Hint>Use at least 10 characters. Your other devices will be signed out.</Hint>
        <Notice>{formState.errors.root?.message}</Notice>
        <Button label="Save password" busy={write.busy} onPress={submit} />
      </Page>
    </Sheet>
  );
}
