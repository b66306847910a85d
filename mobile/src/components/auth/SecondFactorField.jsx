import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '../index.js';
import { CodeField } from './credentialFields';

/** A recovery code has letters, so it needs another keyboard than the authenticator's digits. */
export function SecondFactorField(props) {
  const { t } = useTranslation('auth');
  const [recovering, setRecovering] = useState(false);
  return (
    <Stack gap={4}>
      <CodeField
        variant={recovering ? 'code' : 'integer'}
        label={t(recovering ? 'secondStep.recoveryCode' : 'secondStep.appCode')}
        {...props}
      />
      <Button
        compact
        variant="plain"
        label={t(recovering ? 'secondStep.useApp' : 'secondStep.useRecovery')}
        onPress={() => setRecovering(!recovering)}
      />
    </Stack>
  );
}
