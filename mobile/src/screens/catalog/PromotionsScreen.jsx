import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/catalog/RecordList';
import { line, windowText } from '../../components/catalog/summaries.js';
import { useFormat } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

export function PromotionsScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();

  function summary({ type, value, code, minNights, stayFrom, stayTo, usedCount, maxUses }) {
    const discount = type === 'percent' ? format.percent(value) : format.money(value);
    const offer = line(
      t('promotion.discount', { discount }),
      code ? t('promotion.withCode', { code }) : t('promotion.automatic'),
      minNights > 1 && t('minNights', { count: minNights }),
    );
    const use = line(
      t('promotion.used', { used: maxUses ? `${usedCount}/${maxUses}` : usedCount }),
      windowText(t, format, stayFrom, stayTo),
    );
    return `${offer}\n${use}`;
  }

  return (
    <RecordList
      overline={t('prices')}
      title={t('promotion.title')}
      records={useCatalog().promotions}
      rowOf={(promotion) => ({ subtitle: summary(promotion) })}
      onOpen={(id) => navigation.navigate('PromotionForm', { id })}
      addLabel={t('promotion.add')}
      empty={{ icon: 'tag-outline', title: t('promotion.none'), message: t('promotion.noneHint') }}
    />
  );
}
