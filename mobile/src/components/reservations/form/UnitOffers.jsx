import { findById, isBookable } from '@rentals/engine';
import { memo, useMemo, useState } from 'react';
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

/** The chosen unit and the first free ones, in their usual order so that none jumps under a thumb. */
function fewOf(options, chosenId) {
  const rank = ({ value, free, taken }) => (value === chosenId ? 0 : free ? 1 : taken ? 3 : 2);
  const few = [...options].sort((a, b) => rank(a) - rank(b)).slice(0, IN_VIEW);
  return options.filter((option) => few.includes(option));
}

/** The unit's field, which says what is free for the dates and party, and at what price. */
export const UnitOffers = memo(function UnitOffers({ form, offers, closures, problems }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const { units, properties } = useCatalog();
  const [picking, setPicking] = useState(false);

  const unitId = useRuleField(form, 'unitId', problems);

  const options = useMemo(() => {
    const unpriced = units.filter((unit) => unit.active).map((unit) => ({ unit }));
    return (offers.length > 0 ? offers : unpriced).map((offer) => {
      const { id, name, propertyId } = offer.unit;
      const place = properties.length > 1 && findById(properties, propertyId).name;
      return {
        value: id,
        label: place ? `${name} · ${place}` : name,
        hint: offer.priced && describeOffer(offer, t, format),
        free: Boolean(offer.priced) && isBookable(offer),
        taken: Boolean(offer.overlap),
      };
    });
  }, [offers, units, properties, t, format]);
  const free = options.filter((option) => option.free).length;

  return (
    <Section
      title={t('form.unit')}
      hint={offers.length > 1 && t('offer.count', { free, all: offers.length })}>
      <Card padding={8} gap={4}>
        <Stack role="radiogroup" aria-label={t('form.unit')}>
          {fewOf(options, unitId.value).map((option) => (
            <OptionRow
              key={option.value}
              role="radio"
              option={option}
              checked={option.value === unitId.value}
              onPress={() => unitId.onChange(option.value)}
            />
          ))}
        </Stack>
        {options.length > IN_VIEW && (
          <>
            <Button
              compact
              variant="plain"
              label={t('offer.all')}
              onPress={() => setPicking(true)}
            />
            <PickerSheet
              open={picking}
              onClose={() => setPicking(false)}
              title={t('form.unit')}
              options={options}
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
