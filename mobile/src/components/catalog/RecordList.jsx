import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { sizes } from '../../theme/index.js';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Pill,
  Screen,
  useBottomClearance,
} from '../index.js';

const switchedOnFirst = (a, b) => Number(b.active) - Number(a.active);

/** A screen that lists catalog records. `rowOf(record)` gives the rest of each `ListRow`. */
export function RecordList({ records, rowOf, onOpen, addLabel, empty, header, ...heading }) {
  const { t } = useTranslation('catalog');
  const clearance = useBottomClearance({ floating: true });
  const add = () => onOpen(undefined);

  return (
    <Screen
      {...heading}
      scroll={false}
      floating={
        records.length > 0 && <IconButton floating icon="plus" label={addLabel} onPress={add} />
      }>
      <FlatList
        data={[...records].sort(switchedOnFirst)}
        windowSize={3}
        contentContainerStyle={{
          gap: 12,
          paddingTop: 8,
          paddingHorizontal: sizes.gutter,
          paddingBottom: clearance,
        }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState {...empty}>
            <Button icon="plus" label={addLabel} onPress={add} />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <Card padding={0} paddingVertical={4}>
            <ListRow
              title={item.name}
              icon={empty.icon}
              tone={item.active ? 'warm' : 'neutral'}
              trailing={!item.active && <Pill label={t('off')} />}
              onPress={() => onOpen(item.id)}
              {...rowOf(item)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
