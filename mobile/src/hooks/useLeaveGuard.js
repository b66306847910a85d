import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirm } from '../services/prompts.js';

/** Asks before the screen closes while `unsaved`, unless `isSaving()` says the save is closing it. */
export function useLeaveGuard(unsaved, isSaving) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      isSaving() ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.yes'),
        cancelLabel: t('discard.no'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
