import { findById } from '@rentals/engine';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { languageOptions } from '../../i18n/index.js';
import { useCatalog } from '../../store/index.js';
import { Card, Section, SelectField, SwitchField, TextField } from '../index.js';
import { EngineLinks } from './EngineLinks';

const LONG_TEXTS = ['intro', 'about', 'contact', 'terms'];

export function WebsiteFields({ form, engineSaved, engineUrl }) {
  const { t } = useTranslation('website');
  const { units, properties } = useCatalog();
  const engineOn = useWatch({ control: form.control, name: 'engineOn' });
  const unitOptions = units.map(({ id, name, propertyId }) => ({
    value: id,
    label: name,
    hint: findById(properties, propertyId)?.name,
  }));

  return (
    <>
      <Card>
        <TextField
          form={form}
          name="subdomain"
          variant="url"
          label={t('subdomain')}
          hint={t('subdomainHint')}
          placeholder="villa-mare"
        />
        <SelectField form={form} name="language" label={t('language')} options={languageOptions} />
        <SelectField multiple form={form} name="unitIds" label={t('units')} options={unitOptions} />
      </Card>
      <Section title={t('texts')} hint={t('textsHint')}>
        <Card>
          <TextField form={form} name="title" label={t('text.title')} />
          {LONG_TEXTS.map((name) => (
            <TextField
              key={name}
              form={form}
              name={name}
              variant="multiline"
              label={t(`text.${name}`)}
              placeholder={t(`example.${name}`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('engine.title')} hint={t('engine.hint')}>
        <Card>
          <SwitchField
            form={form}
            name="engineOn"
            label={t('engine.switch')}
            hint={engineOn && !engineSaved ? t('engine.saveFirst') : undefined}
          />
          {engineOn && engineSaved && engineUrl ? <EngineLinks url={engineUrl} /> : null}
          {engineOn && (
            <TextField
              form={form}
              name="commissionRate"
              variant="decimal"
              suffix="%"
              label={t('engine.commission')}
              hint={t('engine.commissionHint')}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
