import { useNavigation } from '@react-navigation/native';
import { blockSchema, holdsNights, schemaFor } from '@rentals/engine';
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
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
import { LiveQuote, useQuote } from './LiveQuote';
import { PartyFields } from './PartyFields';
import { PriceFields } from './PriceFields';
import { QuoteCard } from './QuoteCard';
import { StayFooter } from './StayFooter';
import { stayChanges } from './stayValues.js';
import { UnitOffers } from './UnitOffers';

const AT_THE_TOP = ['checkIn', 'checkOut', 'adults', 'children', 'unitId'];

function LeadGuestFields({ form }) {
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
}

const Dates = memo(function Dates({ form, problems }) {
  return (
    <Card>
      <DateRangeFields form={form} problems={problems} />
      <PartyFields form={form} problems={problems} />
    </Card>
  );
});

function DatesAndUnit({ form }) {
  const { problems, offers, closures } = useQuote();
  return (
    <>
      <Dates form={form} problems={problems} />
      <UnitOffers form={form} problems={problems} offers={offers} closures={closures} />
    </>
  );
}

function Extras(props) {
  const { problems, values } = useQuote();
  return <ExtrasField {...props} problems={problems} reprice={values.reprice} />;
}

/** A refusal belongs to the values that were refused: another unit may end an overlap of the dates. */
function Recheck({ form: { control, trigger }, isBlock }) {
  const { values } = useQuote();
  const { isSubmitted } = useFormState({ control });
  const recheck = useEffectEvent(() => isSubmitted && trigger());
  useEffect(() => void recheck(), [values, isBlock]);
  return null;
}

const StayFields = memo(function StayFields({ form, saved, isClosed }) {
  const { t } = useTranslation('reservations');
  return (
    <>
      {!isClosed && <DatesAndUnit form={form} />}
      <LeadGuestFields form={form} />
      {!isClosed && (
        <>
          <Extras form={form} saved={saved} />
          <Section title={t('price.title')}>
            <PriceFields form={form} saved={saved} />
            <QuoteCard />
          </Section>
        </>
      )}
      <Card>
        <TextField form={form} name="notes" variant="multiline" label={t('form.notes')} />
      </Card>
    </>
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
  const isClosed = purpose === 'edit' && !holdsNights(saved);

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
  // `form` is a new object each time, which would draw every field again.
  const { control, shownFields, getValues, setValue } = form;
  const fields = useMemo(
    () => ({ control, shownFields, getValues, setValue }),
    [control, shownFields, getValues, setValue],
  );

  return (
    <LiveQuote form={form} id={id} saved={saved} opened={opened}>
      <Recheck form={form} isBlock={isBlock} />
      <Screen
        title={isBlock ? t('block.close') : t(`form.title.${purpose}`)}
        subtitle={purpose === 'rebook' && t('form.rebookHint')}
        scrollRef={scroller}
        footer={
          isBlock ? (
            <SubmitButton form={form} onSubmit={saveBlock} />
          ) : (
            <StayFooter
              form={form}
              saved={saved}
              offersConfirm={purpose !== 'edit'}
              onSave={onSave}
            />
          )
        }>
        {purpose === 'new' && (
          <Segmented label={t('form.kind')} options={kinds} value={isBlock} onChange={setIsBlock} />
        )}
        {isBlock ? (
          <BlockFields form={form} />
        ) : (
          <StayFields form={fields} saved={saved} isClosed={isClosed} />
        )}
      </Screen>
    </LiveQuote>
  );
}
