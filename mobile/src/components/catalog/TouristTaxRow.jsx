import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, useFormat } from '../index.js';

export function TouristTaxRow({ property, named }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  const navigation = useNavigation();
  const amounts = new Set(property.touristTax?.periods.map(({ amount }) => format.money(amount)));
  return (
    <ListRow
      icon="bank-outline"
      tone="warm"
      title={named ? t('touristTax.of', { name: property.name }) : t('touristTax.title')}
      subtitle={
        amounts.size > 0
          ? t('touristTax.summary', { amounts: [...amounts].join(' / ') })
          : t('touristTax.none')
      }
      onPress={() => navigation.navigate('TouristTax', { id: property.id })}
    />
  );
}
