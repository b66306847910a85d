import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { languageOptions } from '../../i18n/index.js';
import { UnitsField } from '../catalog/UnitsField';
import { Card, PercentField, Section, SelectField, SwitchField, TextField } from '../index.js';
import { EngineLinks } from './EngineLinks';

const LONG_TEXTS = ['intro', 'about', 'contact', 'terms'];

export function WebsiteFields({ form, engineSaved, engineUrl }) {
  const { t } = useTranslation('website');
  const engineOn = useWatch({ control: form.control, name: 'engineOn' });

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
        <UnitsField form={form} label={t('units')} />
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
            <PercentField
              form={form}
              name="commissionRate"
              label={t('engine.commission')}
              hint={t('engine.commissionHint')}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
