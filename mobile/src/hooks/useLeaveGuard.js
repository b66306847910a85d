import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { warnBeforeClosing } from '../services/leaving';
import { confirm } from '../services/prompts.js';

export const confirmDiscard = (t) =>
  confirm({
    title: t('common:discard.title'),
    message: t('common:discard.message'),
    confirmLabel: t('common:discard.yes'),
    cancelLabel: t('common:discard.no'),
    destructive: true,
  });

/** Asks before a browser tab is closed or reloaded while `unsaved`. */
export function useClosingGuard(unsaved) {
  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);
}

/** Asks before the screen closes while `unsaved`, unless `isSaving()` says the save is closing it. */
export function useLeaveGuard(unsaved, isSaving) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useClosingGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave = isSaving() || (await confirmDiscard(t));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
