import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/index.js';
import { Button, Notice, Row } from '../index.js';

const TONES = { clean: 'good', expired: 'caution', doubtful: 'caution', failed: 'bad' };

function verdictOn({ checksValid, doubtful, docExpiry }, today) {
  if (!checksValid) return 'failed';
  if (doubtful.length > 0) return 'doubtful';
  return docExpiry && docExpiry < today ? 'expired' : 'clean';
}

export function ReadingNotice({ result, onRescan }) {
  const { t } = useTranslation('scan');
  const verdict = verdictOn(result, useToday());
  return (
    <Notice
      tone={TONES[verdict]}
      title={t(`verdict.${verdict}.title`)}
      message={t(`verdict.${verdict}.message`)}>
      {(verdict === 'failed' || verdict === 'doubtful') && (
        <Row paddingTop={4}>
          <Button compact variant="outline" label={t('rescan')} onPress={onRescan} />
        </Row>
      )}
    </Notice>
  );
}
