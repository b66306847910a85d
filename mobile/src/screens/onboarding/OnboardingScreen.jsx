import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import {
  newProperty,
  PropertyFields,
  propertyFormSchema,
} from '../../components/catalog/PropertyFields';
import { newUnit, UnitFields, unitFormSchema } from '../../components/catalog/UnitFields';
import { Card, Screen, SubmitButton, TextField, useSchemaForm } from '../../components/index.js';
import { StepHero } from '../../components/onboarding/StepHero';
import {
  BusinessFields,
  businessSchema,
  businessValues,
} from '../../components/settings/BusinessFields';
import { SignOutButton } from '../../components/sync/SignOutButton';
import { useClosingGuard } from '../../hooks/useLeaveGuard.js';
import { defaultsIn, deviceCountry } from '../../i18n/places.js';
import { actions, useOwner } from '../../store/index.js';
import { saveFirstUnit, useOnboarding } from '../../store/onboardingActions.js';

const STEPS = ['business', 'property', 'unit'];

function firstValues(owner) {
  const values = { ...businessValues(owner), invoicePrefix: owner.invoicePrefix };
  if (owner.country) return values;
  const country = deviceCountry();
  return { ...values, country, ...defaultsIn(country) };
}

function PrefixField({ form }) {
  const { t } = useTranslation('onboarding');
  const prefix = useWatch({ control: form.control, name: 'invoicePrefix' });
  return (
    <TextField
      form={form}
      name="invoicePrefix"
      variant="code"
      label={t('prefix')}
      hint={t('prefixHint', { prefix: prefix.trim() || 'INV', year: new Date().getFullYear() })}
    />
  );
}

// The three forms live here, so that going back a step loses nothing.
export function OnboardingScreen() {
  const { t, i18n } = useTranslation('onboarding');
  const owner = useOwner();
  const [step, setStep] = useState(STEPS[0]);
  const [ids] = useState(() => ({ property: newId(), unit: newId() }));
  const [property, setProperty] = useState(null);
  const forms = {
    business: useSchemaForm({
      schema: businessSchema,
      defaultValues: firstValues(owner),
      guard: false,
    }),
    property: useSchemaForm({
      schema: propertyFormSchema,
      defaultValues: newProperty,
      guard: false,
    }),
    unit: useSchemaForm({ schema: unitFormSchema, defaultValues: newUnit, guard: false }),
  };

  useClosingGuard(step !== 'business' || forms.business.formState.isDirty);
  useEffect(() => () => useOnboarding.setState({ unitPending: false }), []);

  const finish = {
    async business(values) {
      await actions.save('owner', { ...values, language: i18n.language });
      if (!forms.property.getValues('addressText')) {
        forms.property.setValue('addressText', values.addressText);
      }
      setStep('property');
    },
    property(values) {
      setProperty({ ...values, id: ids.property });
      setStep('unit');
    },
    unit: (values) =>
      saveFirstUnit({ ...property, timezone: owner.timezone }, { ...values, id: ids.unit }),
  };
  const stepBefore = STEPS[STEPS.indexOf(step) - 1];

  return (
    <Screen
      key={step}
      footer={
        <SubmitButton
          form={forms[step]}
          onSubmit={finish[step]}
          label={step === 'unit' ? t('finish') : t('common:continue')}
        />
      }>
      <StepHero steps={STEPS} step={step} onBack={stepBefore && (() => setStep(stepBefore))} />
      {step === 'business' && (
        <>
          <BusinessFields form={forms.business} followCountry>
            <PrefixField form={forms.business} />
          </BusinessFields>
          <SignOutButton variant="plain" />
        </>
      )}
      {step === 'property' && <PropertyFields form={forms.property} />}
      {step === 'unit' && (
        <Card>
          <UnitFields form={forms.unit} />
        </Card>
      )}
    </Screen>
  );
}
