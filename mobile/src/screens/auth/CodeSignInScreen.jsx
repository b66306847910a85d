import { codeSchema, emailSchema, resetSchema } from '@rentals/engine/schemas/account.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField, EmailField, NewPasswordField } from '../../components/auth/credentialFields';
import { SecondStep } from '../../components/auth/SecondStep';
import {
  Button,
  Card,
  Notice,
  Screen,
  SubmitButton,
  Text,
  toast,
  useSchemaForm,
} from '../../components/index.js';
import { requestCode, signInByCode } from '../../store/authActions.js';

function AskForCode({ email, onSent }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({ schema: emailSchema, defaultValues: { email }, guard: false });
  const send = async (values) => onSent({ ...values, ...(await requestCode(values.email)) });
  return (
    <Card>
      <Text color="ink-soft">{t('byCode.intro')}</Text>
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submit(send)} />
      <SubmitButton form={form} onSubmit={send} label={t('byCode.send')} />
    </Card>
  );
}

function EnterCode({ email, sentTo, resetting, onChallenge }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({
    schema: resetting ? resetSchema : codeSchema,
    defaultValues: { code: '', newPassword: '' },
    guard: false,
  });
  const signIn = async (values) => onChallenge(await signInByCode({ email, ...values }));

  async function sendAgain() {
    await requestCode(email);
    toast(t('byCode.sentAgain'));
  }

  return (
    <Card>
      <Notice icon="email-outline" message={t(`byCode.sentTo.${sentTo}`, { email })} />
      <CodeField form={form} autoFocus onSubmitEditing={form.submit(signIn)} />
      {resetting && <NewPasswordField form={form} onSubmitEditing={form.submit(signIn)} />}
      <SubmitButton
        form={form}
        onSubmit={signIn}
        label={t(resetting ? 'byCode.reset' : 'signIn.action')}
      />
      <Button compact variant="plain" label={t('byCode.sendAgain')} onPress={sendAgain} />
    </Card>
  );
}

/** Signs in with an emailed code and, as the route PasswordReset, sets a new password with it. */
export function CodeSignInScreen({ route }) {
  const { t } = useTranslation('auth');
  const [sent, setSent] = useState(null);
  const [challenge, setChallenge] = useState(null);
  const resetting = route.name === 'PasswordReset';

  function startOver() {
    setSent(null);
    setChallenge(null);
  }

  if (challenge) return <SecondStep challenge={challenge} onBack={startOver} />;

  return (
    <Screen
      title={t(resetting ? 'byCode.resetTitle' : 'byCode.title')}
      onBack={sent ? startOver : undefined}>
      {sent ? (
        <EnterCode {...sent} resetting={resetting} onChallenge={setChallenge} />
      ) : (
        <AskForCode email={route.params?.email ?? ''} onSent={setSent} />
      )}
    </Screen>
  );
}
