import { addMonths } from '@rentals/engine/finance/months.js';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  Notice,
  Row,
  Stack,
  StatTile,
  Text,
  TileGrid,
  useFormat,
} from '../index.js';

const centred = { textAlign: 'center' };

function HeroFigure({ label, amount }) {
  const format = useFormat();
  return (
    <Stack flex={1}>
      <Text variant="caption" color="on-hero-soft" style={centred}>
        {label}
      </Text>
      <Text variant="strong" color="on-hero" style={centred}>
        {format.money(amount)}
      </Text>
    </Stack>
  );
}

export function MonthSummary({ month, onMonth, figures }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const { occupancy, unpriced } = figures;
  const step = (count) => () => onMonth(addMonths(month, count));
  return (
    <>
      <Card variant="hero" padding={16}>
        <Row gap={8}>
          <IconButton
            variant="onHero"
            icon="chevron-left"
            label={t('previous')}
            onPress={step(-1)}
          />
          <Text variant="heading" color="on-hero" style={[centred, { flex: 1 }]}>
            {format.date(`${month}-01`, 'month')}
          </Text>
          <IconButton variant="onHero" icon="chevron-right" label={t('next')} onPress={step(1)} />
        </Row>
        <Stack gap={2}>
          <Text variant="overline" color="on-hero-warm" style={centred}>
            {t('revenue')}
          </Text>
          <Text variant="title" role={undefined} color="on-hero" style={centred}>
            {format.money(figures.revenue)}
          </Text>
          <Text variant="caption" color="on-hero-soft" style={centred}>
            {t('revenueHint')}
          </Text>
        </Stack>
        <Row gap={12} padding={12} borderRadius={18} backgroundColor="hero-raised">
          <HeroFigure label={t('invoiced')} amount={figures.invoiced} />
          <HeroFigure label={t('received')} amount={figures.received} />
        </Row>
      </Card>
      {unpriced > 0 && <Notice tone="caution" message={t('unpriced', { count: unpriced })} />}
      <TileGrid>
        <StatTile
          icon="bed-outline"
          tone="brand"
          label={t('occupancy')}
          value={format.percent(occupancy.percent)}
          caption={t('nightsBooked', occupancy)}
        />
        <StatTile
          icon="percent-outline"
          label={t('commission')}
          value={format.money(figures.commission)}
          caption={t('commissionHint')}
        />
      </TileGrid>
    </>
  );
}
