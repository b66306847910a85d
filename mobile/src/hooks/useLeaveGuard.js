import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirm } from '../services/prompts.js';

export const confirmDiscard = (t) =>
  confirm({
    title: t('common:discard.title'),
    message: t('common:discard.message'),
    confirmLabel: t('common:discard.yes'),
    cancelLabel: t('common:discard.no'),
    destructive: true,
  });

/** Asks before the screen closes while `unsaved`, unless `isSaving()` says the save is closing it. */
export function useLeaveGuard(unsaved, isSaving) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave = isSaving() || (await confirmDiscard(t));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
