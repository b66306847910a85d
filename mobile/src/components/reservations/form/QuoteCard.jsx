import { useTranslation } from 'react-i18next';

import { Card, Icon, problemText, Row, Text } from '../../index.js';
import { PriceBreakdown } from '../PriceBreakdown';
import { useQuote } from './LiveQuote';

function Quote() {
  const { t } = useTranslation('reservations');
  const { stay, passedOver } = useQuote();
  return (
    <>
      {!stay && <Text color="ink-soft">{t('price.notYet')}</Text>}
      {stay?.priceMissing && <Text variant="strong">{t('price.missing')}</Text>}
      {stay?.priceMissing === false && <PriceBreakdown stay={stay} />}
      {passedOver.map((reason, index) => (
        <Row key={index} gap={6} alignItems="flex-start">
          <Icon name="tag-off-outline" size={17} color="ink-soft" />
          <Text variant="caption">{problemText(reason)}</Text>
        </Row>
      ))}
    </>
  );
}

export function QuoteCard() {
  const { t } = useTranslation('reservations');
  return (
    <Card variant="price" role="group" aria-label={t('price.breakdown')}>
      <Text variant="overline">{t('price.breakdown')}</Text>
      <Quote />
    </Card>
  );
}
