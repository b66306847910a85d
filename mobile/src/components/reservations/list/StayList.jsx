import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useIsComplete, useToday } from '../../../store/index.js';
import { sizes } from '../../../theme/index.js';
import {
  Button,
  EmptyState,
  LoadingState,
  SearchBox,
  Stack,
  Text,
  useBottomClearance,
} from '../../index.js';
import { StayRow } from '../StayRow';
import { useOpenStay } from '../useOpenStay.js';
import { NO_FILTERS, StayFilters } from './StayFilters';
import { useFoundStays } from './useFoundStays.js';

// Rows keep their place while a search narrows, so a keystroke changes texts and builds nothing.
const byPlace = (_, index) => String(index);

function NothingListed({ hasAny, onClear }) {
  const { t } = useTranslation('reservations');
  if (!useIsComplete()) return <LoadingState />;
  if (!hasAny) {
    return (
      <EmptyState icon="bed-outline" title={t('list.empty')} message={t('list.emptyMessage')} />
    );
  }
  return (
    <EmptyState icon="magnify" title={t('list.noMatch')}>
      <Button variant="soft" label={t('list.showAll')} onPress={onClear} />
    </EmptyState>
  );
}

const FoundStays = memo(function FoundStays({ query, filters, onClear }) {
  const { t } = useTranslation('reservations');
  const today = useToday();
  const open = useOpenStay();
  const list = useRef(null);
  const paddingBottom = useBottomClearance({ floating: true });
  const { found, hasAny } = useFoundStays({ query, filters, today });

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const isPast = (index) => found[index]?.checkOut < today;
  const renderItem = ({ item, index }) => (
    <>
      {isPast(index) && !isPast(index - 1) && (
        <Text variant="overline" style={{ padding: 4, paddingVertical: 8 }}>
          {t('list.earlier')}
        </Text>
      )}
      <StayRow stay={item} onOpen={open} />
    </>
  );

  return (
    <FlatList
      ref={list}
      testID="stay-list"
      data={found}
      keyExtractor={byPlace}
      renderItem={renderItem}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      ListEmptyComponent={<NothingListed hasAny={hasAny} onClear={onClear} />}
    />
  );
});

export function StayList() {
  const { t } = useTranslation('reservations');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const clear = useCallback(() => {
    setQuery('');
    setFilters(NO_FILTERS);
  }, []);
  return (
    <>
      <Stack gap={4} paddingHorizontal={sizes.gutter} paddingBottom={4}>
        <SearchBox label={t('list.search')} value={query} onChange={setQuery} />
        <StayFilters filters={filters} onChange={setFilters} />
      </Stack>
      <FoundStays query={useDeferredValue(query)} filters={filters} onClear={clear} />
    </>
  );
}
