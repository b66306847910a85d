import { useTranslation } from 'react-i18next';

import { actions, useConnection, useRefusedChanges } from '../../store/index.js';
import { Button, confirm } from '../index.js';

export function SignOutButton({ variant = 'destructive' }) {
  const { t } = useTranslation('sync');
  const count = useConnection().unsent + useRefusedChanges().length;

  async function signOut() {
    const isSure = await confirm({
      title: count > 0 ? t('signOut.unsentTitle', { count }) : t('signOut.title'),
      message: count > 0 ? t('signOut.unsentMessage') : t('signOut.message'),
      confirmLabel: count > 0 ? t('signOut.anyway') : t('signOut.button'),
      destructive: true,
    });
    if (isSure) await actions.signOut();
  }

  return <Button variant={variant} icon="logout" label={t('signOut.button')} onPress={signOut} />;
}
