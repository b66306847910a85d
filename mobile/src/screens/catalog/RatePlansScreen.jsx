import { findById } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/catalog/RecordList';
import { line, pricesText, windowText } from '../../components/catalog/summaries.js';
import { useFormat } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

const UNITS_NAMED = 2;

export function RatePlansScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  const { ratePlans, units } = useCatalog();

  const unitsText = (ids) =>
    ids.length > 0 && ids.length <= UNITS_NAMED
      ? ids.map((id) => findById(units, id)?.name).join(', ')
      : t('unit.total', { count: ids.length });

  const reach = (plan) =>
    line(
      unitsText(plan.unitIds),
      plan.seasons.length > 0 && t('season.total', { count: plan.seasons.length }),
      windowText(t, format, plan.validFrom, plan.validTo),
    );

  return (
    <RecordList
      overline={t('prices')}
      title={t('plan.title')}
      records={ratePlans}
      rowOf={(plan) => ({ subtitle: `${pricesText(t, plan)}\n${reach(plan)}` })}
      onOpen={(id) => navigation.navigate('RatePlanForm', { id })}
      addLabel={t('plan.add')}
      empty={{ icon: 'calendar-range', title: t('plan.none'), message: t('plan.noneHint') }}
    />
  );
}
