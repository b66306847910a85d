import { addAmounts } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Card, FactRow, Row, Stack, Text, useFormat } from '../index.js';
import { useYearRevenue } from './useFinance.js';

const HEIGHT = 96;

/** The twelve months of the chosen month's year. */
export function RevenueChart({ month }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const year = month.slice(0, 4);
  const months = useYearRevenue(year);
  const highest = Math.max(1, ...months.map(({ revenue }) => Number(revenue)));
  const total = addAmounts(...months.map(({ revenue }) => revenue));

  return (
    <Card>
      <FactRow strong label={t('yearRevenue', { year })} value={format.money(total)} />
      <Row gap={4} alignItems="flex-end">
        {months.map((each) => {
          const name = format.date(`${each.month}-01`, 'monthName');
          const isChosen = each.month === month;
          return (
            <Stack
              key={each.month}
              accessible
              role="img"
              aria-label={`${name}: ${format.money(each.revenue)}`}
              flex={1}
              gap={6}
              height={HEIGHT + 24}
              justifyContent="flex-end">
              <Stack
                height={Math.max(3, (HEIGHT * Number(each.revenue)) / highest)}
                borderRadius={6}
                backgroundColor={isChosen ? 'action' : 'source-direct'}
              />
              <Text
                variant={isChosen ? 'label' : 'caption'}
                color={isChosen ? 'warm' : 'ink-soft'}
                style={{
                  textAlign: 'center',
                  textDecorationLine: isChosen ? 'underline' : 'none',
                }}>
                {name[0].toUpperCase()}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}
