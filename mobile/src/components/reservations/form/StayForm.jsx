import { useNavigation } from '@react-navigation/native';
import { blockSchema, holdsNights, schemaFor } from '@rentals/engine';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import { actions } from '../../../store/index.js';
import {
  Card,
  Screen,
  Section,
  Segmented,
  SubmitButton,
  TextField,
  toast,
  useSchemaForm,
} from '../../index.js';
import { ContactFields, NameFields } from '../GuestFields';
import { BlockFields } from './BlockFields';
import { DateRangeFields } from './DateRangeFields';
import { ExtrasField } from './ExtrasField';
import { PartyFields } from './PartyFields';
import { PriceFields } from './PriceFields';
import { QuoteCard } from './QuoteCard';
import { StayFooter } from './StayFooter';
import { stayChanges } from './stayValues.js';
import { UnitOffers } from './UnitOffers';
import { useLiveQuote } from './useLiveQuote.js';

const AT_THE_TOP = ['checkIn', 'checkOut', 'adults', 'children', 'unitId'];

const LeadGuestFields = memo(function LeadGuestFields({ form }) {
  const { t } = useTranslation('reservations');
  const fields = { form, prefix: 'leadGuest.' };
  return (
    <Section title={t('form.leadGuest')}>
      <Card>
        <NameFields {...fields} />
        <ContactFields {...fields} />
      </Card>
    </Section>
  );
});

/** One form for each `purpose`: a `new` stay or block, and an `edit` or `rebook` of a `saved` stay. */
export function StayForm({ purpose, saved, defaultValues }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const scroller = useRef(null);
  const [opened] = useState(defaultValues);
  // One id for every attempt, so that trying again after a lost reply cannot book twice.
  const [id] = useState(() => (purpose === 'edit' ? saved.id : newId()));
  const [isBlock, setIsBlock] = useState(false);
  const form = useSchemaForm({ schema: isBlock ? blockSchema : schemaFor(saved), defaultValues });
  const quote = useLiveQuote(form, { id, saved, opened });
  const isClosed = purpose === 'edit' && !holdsNights(saved);

  // A refusal belongs to the values that were refused: another unit may end an overlap of the dates.
  const { trigger, formState } = form;
  const wasSubmitted = useRef(false);
  useEffect(() => void (wasSubmitted.current = formState.isSubmitted));
  useEffect(() => void (wasSubmitted.current && trigger()), [quote.values, isBlock, trigger]);

  async function saveStay(values, status) {
    if (purpose === 'edit') {
      await actions.save('reservations', { id, ...stayChanges(opened, values) });
      navigation.goBack();
    } else if (purpose === 'rebook') {
      await actions.rebook(saved.id, { id, status, ...stayChanges(opened, values) });
      navigation.popTo('ReservationDetail', { id });
    } else {
      await actions.save('reservations', { ...values, id, status });
      navigation.replace('ReservationDetail', { id });
    }
  }

  const onSave = (status) => async () => {
    await form.submit((values) => saveStay(values, status))();
    if (AT_THE_TOP.some((name) => form.getFieldState(name).invalid)) {
      scroller.current?.scrollTo({ y: 0 });
    }
  };

  async function saveBlock(block) {
    await actions.save('blocks', { ...block, id });
    toast(t('block.saved'));
    navigation.goBack();
  }

  const kinds = [
    { value: false, label: t('form.reservation'), icon: 'account-outline' },
    { value: true, label: t('block.close'), icon: 'lock-outline' },
  ];
  const parts = { form, quote, saved };
  // `form` is a new object at every keystroke, which would draw every part again.
  const { control, shownFields, getValues, setValue } = form;
  const fields = useMemo(
    () => ({ control, shownFields, getValues, setValue }),
    [control, shownFields, getValues, setValue],
  );
  const checked = { form: fields, problems: quote.problems };

  return (
    <Screen
      title={isBlock ? t('block.close') : t(`form.title.${purpose}`)}
      subtitle={purpose === 'rebook' && t('form.rebookHint')}
      scrollRef={scroller}
      footer={
        isBlock ? (
          <SubmitButton form={form} onSubmit={saveBlock} />
        ) : (
          <StayFooter {...parts} offersConfirm={purpose !== 'edit'} onSave={onSave} />
        )
      }>
      {purpose === 'new' && (
        <Segmented label={t('form.kind')} options={kinds} value={isBlock} onChange={setIsBlock} />
      )}
      {isBlock && <BlockFields form={form} />}
      {!isBlock && !isClosed && (
        <>
          <Card>
            <DateRangeFields {...checked} />
            <PartyFields {...checked} />
          </Card>
          <UnitOffers {...checked} offers={quote.offers} closures={quote.closures} />
        </>
      )}
      {!isBlock && <LeadGuestFields form={fields} />}
      {!isBlock && !isClosed && (
        <>
          <ExtrasField {...checked} saved={saved} reprice={quote.values.reprice} />
          <Section title={t('price.title')}>
            <PriceFields {...parts} />
            <QuoteCard quote={quote} />
          </Section>
        </>
      )}
      {!isBlock && (
        <Card>
          <TextField form={form} name="notes" variant="multiline" label={t('form.notes')} />
        </Card>
      )}
    </Screen>
  );
}
