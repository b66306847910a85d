import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { corners } from '../../theme/index.js';
import { Button, IconButton, Notice, Row, Screen, Stack, Text } from '../index.js';
import { Camera } from './Camera';
import { FrameGuide } from './FrameGuide';
import { useReader } from './useReader.js';

const centred = { textAlign: 'center' };

export function Viewfinder({ subtitle, onRead, onProblem, onType }) {
  const { t } = useTranslation('scan');
  const camera = useRef(null);
  const focused = useIsFocused();
  const [lens, setLens] = useState(null);
  const [torch, setTorch] = useState(false);
  const [missed, setMissed] = useState(false);
  if (!focused && lens) setLens(null);
  const reader = useReader({ camera, ready: Boolean(lens), onRead, onProblem });
  const orSayNothingFound = (read) => async () => setMissed(!(await read()));

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      actions={
        lens?.hasTorch && (
          <IconButton
            icon={torch ? 'flashlight-off' : 'flashlight'}
            label={t(torch ? 'torchOff' : 'torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      footer={
        <Row gap={12}>
          <IconButton
            icon="image-outline"
            label={t('pick')}
            onPress={orSayNothingFound(reader.pick)}
          />
          <Button
            grow
            icon="camera-outline"
            label={t('shutter')}
            disabled={!lens}
            onPress={orSayNothingFound(reader.shoot)}
          />
        </Row>
      }>
      <Stack
        width="100%"
        maxWidth={480}
        alignSelf="center"
        overflow="hidden"
        borderRadius={corners.card}
        backgroundColor="scrim">
        <Stack
          position="relative"
          width="100%"
          aspectRatio={1}
          overflow="hidden"
          alignItems="center"
          justifyContent="center">
          {focused && <Camera ref={camera} torch={torch} onReady={setLens} onProblem={onProblem} />}
          <FrameGuide />
        </Stack>
        <Stack
          role="status"
          minHeight={68}
          padding={10}
          justifyContent="center"
          backgroundColor="hero">
          <Text variant="strong" color="on-hero" style={centred}>
            {lens ? t(`hint.${reader.hint}`) : t('starting')}
          </Text>
        </Stack>
      </Stack>
      {missed && <Notice tone="bad" message={t('noZone')} />}
      <Button variant="outline" icon="keyboard-outline" label={t('type')} onPress={onType} />
      <Text variant="caption" style={centred}>
        {t('privacy')}
      </Text>
    </Screen>
  );
}
