import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInList } from '../../components/auth/SignInList';
import {
  ErrorState,
  errorText,
  ListRow,
  LoadingState,
  Notice,
  Pill,
  RowCard,
  Screen,
  Section,
} from '../../components/index.js';
import { loadSecurity } from '../../store/authActions.js';
import { useIsOnline, useOwner } from '../../store/index.js';

export function SecurityScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { twoFactor, email } = useOwner();
  const online = useIsOnline();
  const [{ signIns, recoveryCodesLeft, error }, setLoaded] = useState({});
  const load = useCallback(
    () => loadSecurity().then(setLoaded, (error) => setLoaded({ error })),
    [],
  );

  useFocusEffect(useCallback(() => void (online && load()), [load, online]));

  const codesLeft = signIns && t('twoStep.codesLeft', { left: recoveryCodesLeft });

  return (
    <Screen title={t('security')} subtitle={email}>
      <RowCard>
        <ListRow
          icon="two-factor-authentication"
          title={t('twoStep.title')}
          subtitle={twoFactor ? codesLeft : t('twoStep.summary')}
          trailing={
            <Pill
              tone={twoFactor ? 'good' : 'neutral'}
              label={t(twoFactor ? 'twoStep.on' : 'twoStep.off')}
            />
          }
          onPress={() => navigation.navigate(twoFactor ? 'TwoStepOff' : 'TwoStepOn')}
        />
        <ListRow
          icon="key-outline"
          title={t('passwordChange.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
      </RowCard>
      <Section title={t('devices.title')} hint={t('devices.hint')}>
        {signIns && <SignInList signIns={signIns} onEnded={load} />}
        {!online && <Notice tone="caution" message={t('common:needsConnection')} />}
        {online && error && <ErrorState message={errorText(error)} onRetry={load} />}
        {online && !signIns && !error && <LoadingState />}
      </Section>
    </Screen>
  );
}
