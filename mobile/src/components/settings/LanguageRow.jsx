import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { languageOptions } from '../../i18n/index.js';
import { actions } from '../../store/index.js';
import { ListRow, PickerSheet, useAction } from '../index.js';

/** The language is saved with the account, since the server's mail is written in it too. */
export function LanguageRow() {
  const { t, i18n } = useTranslation('settings');
  const [open, setOpen] = useState(false);
  const change = useAction((language) => actions.save('owner', { language }));
  return (
    <>
      <ListRow
        icon="translate"
        title={t('language')}
        subtitle={languageOptions.find(({ value }) => value === i18n.language).label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('language')}
        options={languageOptions}
        value={i18n.language}
        onChange={change.run}
      />
    </>
  );
}
