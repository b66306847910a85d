import { useTranslation } from 'react-i18next';

import { Screen, SubmitButton } from '../../components/index.js';
import {
  BusinessFields,
  businessSchema,
  businessValues,
} from '../../components/settings/BusinessFields';
import { useOwnerForm } from '../../components/settings/useOwnerForm.js';
import { useOwner } from '../../store/index.js';

export function BusinessScreen() {
  const { t } = useTranslation('settings');
  const { form, onSubmit } = useOwnerForm(businessSchema, businessValues(useOwner()));
  return (
    <Screen
      overline={t('title')}
      title={t('business.title')}
      footer={<SubmitButton form={form} onSubmit={onSubmit} />}>
      <BusinessFields form={form} />
    </Screen>
  );
}
