import { logInSchema } from '@rentals/engine/schemas/account.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '../../components/auth/credentialFields';
import { SecondStep } from '../../components/auth/SecondStep';
import { ServerRow } from '../../components/auth/ServerRow';
import {
  Button,
  Card,
  Hero,
  Notice,
  Row,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '../../components/index.js';
import { signInByPassword } from '../../store/authActions.js';
import { useSession } from '../../store/index.js';

function WhySignedOut() {
  const { t } = useTranslation('auth');
  const { endedBecause, keptChanges } = useSession();
  if (!endedBecause) return null;
  const kept = keptChanges > 0 ? ` ${t('signIn.kept', { count: keptChanges })}` : '';
  return <Notice tone="caution" message={t(`signIn.because.${endedBecause}`) + kept} />;
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const [challenge, setChallenge] = useState(null);
  const defaultValues = { email: '', password: '' };
  const form = useSchemaForm({ schema: logInSchema, defaultValues, guard: false });
  const signIn = async (values) => setChallenge(await signInByPassword(values));
  const byCode = (route) => () => navigation.navigate(route, { email: form.getValues('email') });

  if (challenge) return <SecondStep challenge={challenge} onBack={() => setChallenge(null)} />;

  return (
    <Screen>
      <Hero overline="Rentals" title={t('signIn.title')} subtitle={t('signIn.intro')} />
      <WhySignedOut />
      <Card>
        <EmailField form={form} onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField form={form} enterKeyHint="go" onSubmitEditing={form.submit(signIn)} />
        <SubmitButton form={form} onSubmit={signIn} label={t('signIn.action')} />
        <Row flexWrap="wrap" justifyContent="center" marginVertical={-8} marginHorizontal={-16}>
          <Button
            compact
            variant="plain"
            label={t('signIn.byCode')}
            onPress={byCode('CodeSignIn')}
          />
          <Button
            compact
            variant="plain"
            label={t('signIn.forgot')}
            onPress={byCode('PasswordReset')}
          />
        </Row>
      </Card>
      <Button
        variant="outline"
        label={t('signUp.title')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <ServerRow />
    </Screen>
  );
}
