import { activePlansFor } from '@rentals/engine';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../../store/index.js';
import {
  Card,
  FieldFrame,
  Input,
  problemText,
  Select,
  SwitchField,
  useFormat,
  useFramedField,
} from '../../index.js';
import { useQuote } from './LiveQuote';

/** Shows a broken rule at once, and scrolls into sight when a save is refused for it. */
function RuleField({ as: Control, form, name, problems, hint, onChange, ...rest }) {
  const { frame, input, field } = useFramedField(form, name, onChange);
  const problem = problems.find((each) => each.field === name);
  const error = problem ? problemText(problem) : field.error;
  return (
    <FieldFrame ref={frame} label={rest.label} hint={hint} error={error}>
      <Control ref={input} {...field} error={error} {...rest} />
    </FieldFrame>
  );
}

const Fields = memo(function Fields({ form, saved, problems, unitId, ratePlanId, reprice }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const catalog = useCatalog();
  const field = { form, problems };

  const offered = activePlansFor(catalog, unitId);
  const plans = catalog.ratePlans.filter(
    (plan) => offered.includes(plan) || plan.id === ratePlanId,
  );
  const options = [
    { value: null, label: t('form.automaticPlan'), hint: t('form.automaticPlanHint') },
    ...plans.map(({ id, name, pricePerNight }) => ({
      value: id,
      label: name,
      hint: `${format.money(pricePerNight)} ${t('chargeBy.perNight')}`,
    })),
  ];

  // An agreed sum would override the plan that was just picked.
  function pickPlan(id) {
    if (id) form.setValue('agreedPrice', null, { shouldDirty: true });
  }

  function startOver(reprices) {
    for (const name of ['ratePlanId', 'agreedPrice']) {
      form.setValue(name, reprices ? null : saved[name], { shouldDirty: true });
    }
  }

  return (
    <Card>
      {saved && (
        <SwitchField
          form={form}
          name="reprice"
          label={t('form.reprice')}
          hint={t(reprice ? 'form.repriceOn' : 'form.repriceOff')}
          onChange={startOver}
        />
      )}
      {plans.length > 0 && (
        <RuleField
          {...field}
          as={Select}
          name="ratePlanId"
          label={t('form.plan')}
          options={options}
          onChange={pickPlan}
        />
      )}
      <RuleField
        {...field}
        as={Input}
        name="promoCode"
        variant="code"
        label={t('form.promoCode')}
      />
      <RuleField
        {...field}
        as={Input}
        name="agreedPrice"
        variant="decimal"
        suffix={format.currency}
        label={t('form.agreedPrice')}
        hint={t(saved?.channelId ? 'form.channelPriceHint' : 'form.agreedPriceHint')}
      />
    </Card>
  );
});

/** What sets the price of the nights: a plan, a promo code or an agreed sum. */
export function PriceFields(props) {
  const { problems, values } = useQuote();
  const { unitId, ratePlanId, reprice } = values;
  return <Fields {...props} {...{ problems, unitId, ratePlanId, reprice }} />;
}
