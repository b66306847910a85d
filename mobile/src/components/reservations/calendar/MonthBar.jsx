import { addMonths } from '@rentals/engine/finance/months.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../../theme/index.js';
import {
  Button,
  Icon,
  IconButton,
  PickerSheet,
  Row,
  Tappable,
  Text,
  useFormat,
} from '../../index.js';
import { numbersFrom } from './grid.js';

const MONTHS_TO_PICK = 24;

const monthFrom = (date, months) => `${addMonths(date.slice(0, 7), months)}-01`;

/** Names the month of the `date` in view, and jumps to other months or to today. */
export function MonthBar({ date, today, onShow, onToday }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const options = useMemo(() => {
    const months = numbersFrom(0, MONTHS_TO_PICK).map((n) => monthFrom(today, n));
    return months.map((value) => ({ value, label: format.date(value, 'month') }));
  }, [today, format]);
  const step = (months, icon, label) => (
    <IconButton
      variant="plain"
      icon={icon}
      label={label}
      onPress={() => onShow(monthFrom(date, months))}
    />
  );

  return (
    <Row paddingLeft={sizes.gutter + 4} paddingRight={8} paddingBottom={4}>
      <Tappable
        onPress={() => setPicking(true)}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch }}>
        <Text variant="strong">{format.date(date, 'month')}</Text>
        <Icon name="chevron-down" size={20} color="ink-soft" />
      </Tappable>
      {step(-1, 'chevron-left', t('calendar.previous'))}
      <Button compact variant="soft" label={t('calendar.today')} onPress={onToday} />
      {step(1, 'chevron-right', t('calendar.next'))}
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('calendar.month')}
        options={options}
        value={`${date.slice(0, 8)}01`}
        onChange={onShow}
      />
    </Row>
  );
}
