import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { toast } from '../services/prompts.js';
import { Button } from './Button';

export function CopyButton({ text, ...button }) {
  const { t } = useTranslation();

  async function copy() {
    if (await setStringAsync(text)) toast(t('copied'));
    else toast(t('notCopied'), 'bad');
  }

  return <Button compact variant="soft" icon="content-copy" onPress={copy} {...button} />;
}
