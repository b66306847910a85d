import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/catalog/RecordList';
import { line, pricesText, windowText } from '../../components/catalog/summaries.js';
import { useFormat } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

export function RatePlansScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();

  const reach = (plan) =>
    line(
      t('unit.total', { count: plan.unitIds.length }),
      plan.seasons.length > 0 && t('season.total', { count: plan.seasons.length }),
      windowText(t, format, plan.validFrom, plan.validTo),
    );

  return (
    <RecordList
      overline={t('prices')}
      title={t('plan.title')}
      records={useCatalog().ratePlans}
      rowOf={(plan) => ({ subtitle: `${pricesText(t, plan)}\n${reach(plan)}` })}
      onOpen={(id) => navigation.navigate('RatePlanForm', { id })}
      addLabel={t('plan.add')}
      empty={{ icon: 'calendar-range', title: t('plan.none'), message: t('plan.noneHint') }}
    />
  );
}
