import { ownerSchema } from '@rentals/engine';
import { country, problem, text, timeZone } from '@rentals/engine/schemas/fields.js';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { countryOptions, currencyOptions, defaultsIn, zoneOptions } from '../../i18n/places.js';
import { Card, FieldRow, SegmentedField, SelectField, Text, TextField } from '../index.js';

// These countries make some hosts send each invoice to the tax office, which the app does not do.
const REPORTING_COUNTRIES = ['ES', 'HR', 'IT', 'PT'];

const asksAboutReporting = (code) => REPORTING_COUNTRIES.includes(code);

export const businessSchema = ownerSchema
  .pick({ taxId: true, addressText: true, currency: true, invoicePrefix: true })
  .extend({
    businessName: text(),
    country,
    timezone: timeZone,
    mustReportInvoices: z.boolean().nullable(),
  })
  .refine((owner) => !asksAboutReporting(owner.country) || owner.mustReportInvoices !== null, {
    path: ['mustReportInvoices'],
    when: () => true,
    ...problem('required'),
  })
  .transform((owner) => ({
    ...owner,
    mustReportInvoices: asksAboutReporting(owner.country) && owner.mustReportInvoices,
  }));

export const businessValues = (owner) => ({
  businessName: owner.businessName,
  taxId: owner.taxId,
  addressText: owner.addressText,
  country: owner.country,
  currency: owner.currency,
  timezone: owner.timezone,
  mustReportInvoices: asksAboutReporting(owner.country) ? owner.mustReportInvoices : null,
});

export function TimeZoneField({ form, country: countryCode, ...rest }) {
  const { t } = useTranslation('settings');
  const zone = useWatch({ control: form.control, name: 'timezone' });
  const options = useMemo(() => zoneOptions(countryCode, zone), [countryCode, zone]);
  return (
    <SelectField
      form={form}
      name="timezone"
      label={t('business.timezone')}
      options={options}
      {...rest}
    />
  );
}

/** With `followCountry`, choosing a country also sets its currency and time zone. */
export function BusinessFields({ form, followCountry, children }) {
  const { t, i18n } = useTranslation('settings');
  const [countryCode, currency] = useWatch({
    control: form.control,
    name: ['country', 'currency'],
  });
  const countries = useMemo(() => countryOptions(i18n.language), [i18n.language]);

  function takeDefaults(code) {
    for (const [name, value] of Object.entries(defaultsIn(code))) form.setValue(name, value);
  }

  return (
    <>
      <Card>
        <TextField
          form={form}
          name="businessName"
          variant="name"
          label={t('business.name')}
          hint={t('business.nameHint')}
        />
        <TextField form={form} name="taxId" variant="code" label={t('business.taxId')} />
        <TextField form={form} name="addressText" variant="address" label={t('business.address')} />
        <SelectField
          form={form}
          name="country"
          label={t('business.country')}
          options={countries}
          onChange={followCountry ? takeDefaults : undefined}
        />
        <FieldRow>
          <SelectField
            form={form}
            name="currency"
            label={t('business.currency')}
            options={currencyOptions(currency, defaultsIn(countryCode).currency)}
          />
          <TimeZoneField form={form} country={countryCode} />
        </FieldRow>
        {children}
      </Card>
      {asksAboutReporting(countryCode) && (
        <Card gap={8}>
          <SegmentedField
            form={form}
            name="mustReportInvoices"
            label={t('business.reporting')}
            options={[
              { value: false, label: t('business.no') },
              { value: true, label: t('business.yes') },
            ]}
          />
          <Text variant="caption">{t('business.reportingHint')}</Text>
        </Card>
      )}
    </>
  );
}
