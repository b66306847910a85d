import { addAmounts, countNights, negate, ZERO } from '@rentals/engine';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePaletteStyles } from '../../theme/index.js';
import { Button, FactRow, Text, useFormat } from '../index.js';
import { PlainView } from '../plain';

const NIGHTS_AT_FIRST = 7;

const listed = (...parts) => parts.filter(Boolean).join(' · ');

const Night = memo(function Night({ date, price, season, weekend }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  return (
    <PlainView style={styles.night}>
      <Text variant="caption">
        {listed(format.date(date, 'withWeekday'), season, weekend && t('price.weekend'))}
      </Text>
      <Text variant="caption" style={styles.amount}>
        {format.money(price)}
      </Text>
    </PlainView>
  );
});

function EachNight({ nights }) {
  const { t } = useTranslation('reservations');
  const { edge } = usePaletteStyles();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? nights : nights.slice(0, NIGHTS_AT_FIRST);
  return (
    <PlainView style={[styles.nights, edge['price-line']]}>
      {shown.map((night) => (
        <Night key={night.date} {...night} />
      ))}
      {shown.length < nights.length && (
        <Button
          compact
          variant="plain"
          label={t('price.everyNight')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </PlainView>
  );
}

/** How a stay's total comes about. The first lines are as typed, so they may include VAT. */
export function PriceBreakdown({ stay }) {
  const { t } = useTranslation('reservations');
  const { money, percent } = useFormat();
  const { ground } = usePaletteStyles();
  const { price, extras } = stay;
  const { promotion } = price;
  const vatNote = ({ includesTax, taxRate }) => includesTax && taxRate > 0 && t('price.withVat');
  const hasMoreThanNights = promotion || extras.length > 0 || stay.taxTotal !== ZERO;

  return (
    <>
      <FactRow
        strong
        label={t('price.nightsTotal')}
        hint={listed(
          t('common:nights', { count: countNights(stay) }),
          price.plan?.name ?? t(`price.basis.${price.basis}`),
          vatNote(price),
        )}
        value={money(price.nightsAmount)}
      />
      {price.nights.length > 0 && <EachNight nights={price.nights} />}
      {promotion && (
        <FactRow
          label={t('price.discount')}
          hint={listed(promotion.name, promotion.type === 'percent' && percent(promotion.value))}
          value={money(negate(price.discount))}
          color="good"
        />
      )}
      {extras.map((extra) => (
        <FactRow
          key={extra.extraId}
          label={extra.name}
          hint={listed(`${extra.units} × ${money(extra.price)}`, vatNote(extra))}
          value={money(extra.amount)}
        />
      ))}
      <PlainView style={[styles.rule, ground['price-line']]} />
      {hasMoreThanNights && (
        <FactRow
          label={t('price.beforeTax')}
          value={money(addAmounts(stay.grandTotal, negate(stay.taxTotal)))}
        />
      )}
      {price.vat
        .filter(({ rate }) => rate > 0)
        .map(({ rate, tax }) => (
          <FactRow key={rate} label={t('price.vat', { rate })} value={money(tax)} />
        ))}
      {price.touristTax !== ZERO && (
        <FactRow label={t('price.touristTax')} value={money(price.touristTax)} />
      )}
      <FactRow strong label={t('price.total')} value={money(stay.grandTotal)} color="warm" />
    </>
  );
}

const styles = StyleSheet.create({
  nights: { gap: 4, paddingLeft: 12, borderLeftWidth: 2 },
  night: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  amount: { flexShrink: 0 },
  rule: { height: 1 },
});
