import { useTranslation } from 'react-i18next';

import { corners } from '../../theme/index.js';
import { Hero, Icon, Row, Stack, Text, useFormat } from '../index.js';

const PART_ICONS = { arrivals: 'login', departures: 'logout', inHouse: 'bed-outline' };

export function DayHero({ today, agenda, trailing }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  return (
    <Hero overline={format.date(today, 'long')} title={t('common:tabs.Today')} trailing={trailing}>
      <Row gap={6} alignItems="stretch" marginHorizontal={-4}>
        {Object.entries(PART_ICONS).map(([part, icon]) => (
          <Stack
            key={part}
            flex={1}
            paddingVertical={8}
            paddingLeft={10}
            borderRadius={corners.chip}
            backgroundColor="hero-raised">
            <Row gap={6}>
              <Icon name={icon} size={18} color="on-hero-warm" />
              <Text variant="heading" role={undefined} color="on-hero">
                {agenda[part].length}
              </Text>
            </Row>
            <Text variant="caption" color="on-hero-soft" numberOfLines={1}>
              {t(`part.${part}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Hero>
  );
}
