import { useTranslation } from 'react-i18next';

import { useBackButton } from '../../hooks/useBackButton.js';
import { corners } from '../../theme/index.js';
import { Hero, IconButton, Row, Stack } from '../index.js';

export function StepHero({ steps, step, onBack }) {
  const { t } = useTranslation('onboarding');
  const position = steps.indexOf(step);
  useBackButton(onBack);
  return (
    <Hero
      overline={t('step', { number: position + 1, total: steps.length })}
      title={t(`titles.${step}`)}
      subtitle={t(`intros.${step}`)}>
      <Row gap={6}>
        {onBack && (
          <Stack marginRight={6}>
            <IconButton
              variant="onHero"
              icon="arrow-left"
              label={t('common:back')}
              onPress={onBack}
            />
          </Stack>
        )}
        {steps.map((each, index) => (
          <Stack
            key={each}
            flex={1}
            height={6}
            borderRadius={corners.round}
            backgroundColor={index <= position ? 'action' : 'hero-raised'}
          />
        ))}
      </Row>
    </Hero>
  );
}
