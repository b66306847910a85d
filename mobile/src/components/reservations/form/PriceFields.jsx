import { activePlansFor } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../../store/index.js';
import { Card, FieldFrame, Input, Select, SwitchField, useFormat } from '../../index.js';
import { useRuleField } from './useRuleField.js';

function RuleField({ as: Control, form, name, problems, hint, ...rest }) {
  const field = useRuleField(form, name, problems);
  return (
    <FieldFrame label={rest.label} hint={hint} error={field.error}>
      <Control {...field} {...rest} />
    </FieldFrame>
  );
}

/** What sets the price of the nights: a plan, a promo code or an agreed sum. */
export function PriceFields({ form, quote, saved }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const catalog = useCatalog();
  const { unitId, ratePlanId, reprice } = quote.values;
  const field = { form, problems: quote.problems };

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
}
