import { readFrame } from '@rentals/mrz';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCameraSettings } from '../../services/cameraSettings';
import { pickFrame } from '../../services/capture';
import { useToday } from '../../store/index.js';
import { Button, FieldError, Notice, Row } from '../index.js';

/** Why there is no camera (`denied`, `missing` or `insecure`), and the ways round it. */
export function CameraProblem({ problem, onRetry, onRead }) {
  const { t } = useTranslation('scan');
  const today = useToday();
  const [missed, setMissed] = useState(false);
  const small = { compact: true, grow: true, variant: 'outline' };

  async function pick() {
    const frame = await pickFrame();
    if (!frame) return;
    const result = readFrame(frame, { today });
    setMissed(!result);
    if (result) await onRead(result);
  }

  return (
    <Notice
      tone="caution"
      icon="camera-off-outline"
      title={t(`problem.${problem}.title`)}
      message={t(`problem.${problem}.message`)}>
      <Row flexWrap="wrap" gap={8} paddingTop={4}>
        {problem === 'denied' && (
          <Button {...small} label={t('openSettings')} onPress={openCameraSettings} />
        )}
        {problem !== 'insecure' && (
          <Button {...small} label={t('common:retry')} onPress={onRetry} />
        )}
        <Button {...small} label={t('pick')} onPress={pick} />
      </Row>
      <FieldError error={missed && t('noZone')} />
    </Notice>
  );
}
