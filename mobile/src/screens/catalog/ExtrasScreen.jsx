import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/catalog/RecordList';
import { line } from '../../components/catalog/summaries.js';
import { useFormat } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

export function ExtrasScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  return (
    <RecordList
      overline={t('prices')}
      title={t('extra.title')}
      records={useCatalog().extras}
      rowOf={({ price, chargeBy, taxRate }) => ({
        subtitle: line(
          format.money(price),
          t(`extra.charged.${chargeBy}`),
          taxRate > 0 && t('extra.withVat', { rate: taxRate }),
        ),
      })}
      onOpen={(id) => navigation.navigate('ExtraForm', { id })}
      addLabel={t('extra.add')}
      empty={{ icon: 'basket-outline', title: t('extra.none'), message: t('extra.noneHint') }}
    />
  );
}
