import { findById, isBookable } from '@rentals/engine';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../../store/index.js';
import {
  Button,
  Card,
  FieldError,
  Notice,
  OptionRow,
  PickerSheet,
  problemText,
  Section,
  Stack,
  useFormat,
} from '../../index.js';
import { useRuleField } from './useRuleField.js';

const IN_VIEW = 4;

function describeOffer(offer, t, format) {
  if (offer.overlap) {
    const { guest, checkIn, checkOut } = offer.overlap.params;
    const dates = format.range(checkIn, checkOut, 'short');
    return guest ? t('offer.taken', { guest, dates }) : t('offer.closed', { dates });
  }
  const [problem] = offer.problems;
  if (problem?.code === 'guestLimit') return t('offer.tooSmall', problem.params);
  if (problem) return problemText(problem);
  const price = format.money(offer.priced.grandTotal) || t('price.missing');
  return t(offer.closedByChannel ? 'offer.closedOnSite' : 'offer.free', { price });
}

const isFree = (offer) => Boolean(offer.priced) && isBookable(offer);

/** The chosen unit and the first free ones, in their usual order so that none jumps under a thumb. */
function fewOf(offers, chosenId) {
  const rank = (offer) =>
    offer.unit.id === chosenId ? 0 : isFree(offer) ? 1 : offer.overlap ? 3 : 2;
  const few = [...offers].sort((a, b) => rank(a) - rank(b)).slice(0, IN_VIEW);
  return offers.filter((offer) => few.includes(offer));
}

/** The unit's field, which says what is free for the dates and party, and at what price. */
export const UnitOffers = memo(function UnitOffers({ form, offers, closures, problems }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const { units, properties } = useCatalog();
  // Null until the picker first opens, so that a hundred units are not described for nothing.
  const [picking, setPicking] = useState(null);

  const unitId = useRuleField(form, 'unitId', problems);

  const listed =
    offers.length > 0 ? offers : units.filter((unit) => unit.active).map((unit) => ({ unit }));
  const free = offers.filter(isFree).length;

  function optionOf(offer) {
    const { id, name, propertyId } = offer.unit;
    const place = properties.length > 1 && findById(properties, propertyId)?.name;
    return {
      value: id,
      label: place ? `${name} · ${place}` : name,
      hint: offer.priced && describeOffer(offer, t, format),
    };
  }

  return (
    <Section
      title={t('form.unit')}
      hint={offers.length > 1 && t('offer.count', { free, all: offers.length })}>
      <Card padding={8} gap={4}>
        <Stack role="radiogroup" aria-label={t('form.unit')}>
          {fewOf(listed, unitId.value)
            .map(optionOf)
            .map((option) => (
              <OptionRow
                key={option.value}
                role="radio"
                option={option}
                checked={option.value === unitId.value}
                onPress={() => unitId.onChange(option.value)}
              />
            ))}
        </Stack>
        {listed.length > IN_VIEW && (
          <>
            <Button
              compact
              variant="plain"
              label={t('offer.all')}
              onPress={() => setPicking(true)}
            />
            <PickerSheet
              open={Boolean(picking)}
              onClose={() => setPicking(false)}
              title={t('form.unit')}
              options={picking === null ? [] : listed.map(optionOf)}
              value={unitId.value}
              onChange={unitId.onChange}
            />
          </>
        )}
      </Card>
      <FieldError error={unitId.error && (unitId.value ? unitId.error : t('offer.choose'))} />
      {closures.map(({ id, siteName, checkIn, checkOut }) => (
        <Notice
          key={id}
          tone="caution"
          message={t('offer.siteWarning', {
            site: siteName ?? t('common:source.channel'),
            dates: format.range(checkIn, checkOut),
          })}
        />
      ))}
    </Section>
  );
});
