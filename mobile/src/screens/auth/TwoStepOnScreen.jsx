import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AskPassword, LinkAuthenticator, RecoveryCodes } from '../../components/auth/twoStepStages';
import { Screen } from '../../components/index.js';

export function TwoStepOnScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const [offer, setOffer] = useState(null);
  const [codes, setCodes] = useState(null);
  return (
    <Screen title={t('twoStep.title')}>
      {!offer && <AskPassword onOffer={setOffer} />}
      {offer && !codes && <LinkAuthenticator offer={offer} onLinked={setCodes} />}
      {codes && <RecoveryCodes codes={codes} onSaved={() => navigation.goBack()} />}
    </Screen>
  );
}
