import { authApi, credentials, describeFailure } from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { SetAsideNotice } from '@/components/feedback/SetAsideNotice';
import { Field } from '@/components/form/Field';
import { Heading, Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { createApi } from '@/services/api';
import { DEVICE_NAME, reachServer } from '@/services/platform';
import { signIn, useSession } from '@/stores/session';

import { Mark } from './Mark';

const SECURE_ADDRESS = /^(https:\/\/[^\s/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/?$/i;

const schema = credentials.extend({
  server: z
    .string()
    .trim()
    .regex(SECURE_ADDRESS, 'Enter an address that starts with https://.')
    .transform((address) => address.toLowerCase().replace(/\/$/, '')),
});

export function SignInScreen() {
  const { server: lastServer, deviceId, notice } = useSession();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '', server: lastServer },
  });
  const submit = handleSubmit(async ({ server, ...typed }) => {
    if (!reachServer(server)) return;
    const body = { ...typed, deviceId, deviceName: DEVICE_NAME };
    const reply = await createApi({ server }).attempt(authApi.login, { body });
    if (reply.ok) signIn(server, reply.value);
    else setError('root', { message: describeFailure(reply.problem) });
  });
  return (
    <Page alone>
      <Mark />
      <Heading title="Business Companion" />
      <Text colour="quiet">Sign in with the account that your business gave you.</Text>
      <Notice tone="waiting">{notice}</Notice>
      <SetAsideNotice />
      <Field control={control} name="email" label="Email" inputMode="email" autoComplete="email" />
      <Field
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      <Field control={control} name="server" label="Server address" inputMode="url" />
      <Notice>{formState.errors.root?.message}</Notice>
      <Button label="Sign in" onPress={submit} busy={formState.isSubmitting} />
    </Page>
  );
}
