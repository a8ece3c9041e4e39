import { useState } from 'react';

import { api } from '@/api/api';
import { startSession } from '@/features/auth/session';
import type { ScreenProps } from '@/navigation/RootStack';
import { useAppDispatch } from '@/store/hooks';

import { CodeRequestForm } from './components/CodeRequestForm';
import { PasswordResetForm } from './components/PasswordResetForm';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const dispatch = useAppDispatch();
  const [requestSignInCode] = api.useRequestSignInCodeMutation();
  const [verifySignInCode] = api.useVerifySignInCodeMutation();
  const [recipient, setRecipient] = useState<string>();

  async function sendCode(email: string) {
    await requestSignInCode({ email }).unwrap();
    setRecipient(email);
  }

  if (recipient === undefined) {
    return <CodeRequestForm defaultEmail={route.params.email} onSubmit={sendCode} />;
  }
  return (
    <PasswordResetForm
      email={recipient}
      onResend={() => sendCode(recipient)}
      onSubmit={async (values) =>
        dispatch(startSession(await verifySignInCode({ email: recipient, ...values }).unwrap()))
      }
    />
  );
}
