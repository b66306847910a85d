import { createContext, memo, use, useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useIsComplete, useToday } from '../../../store/index.js';
import { sizes } from '../../../theme/index.js';
import {
  Button,
  EmptyState,
  LoadingState,
  SearchBox,
  Text,
  useBottomClearance,
} from '../../index.js';
import { PlainView } from '../../plain';
import { StayRow } from '../StayRow';
import { useOpenStay } from '../useOpenStay.js';
import { NO_FILTERS, StayFilters } from './StayFilters';
import { useFoundStays } from './useFoundStays.js';

const PAGE_SIZE = 60;
const ROW_HEIGHT = 91;
const HEIGHT_OF_CONTROLS = 220;
const EVERYTHING = { query: '', filters: NO_FILTERS, limit: PAGE_SIZE };

const Found = createContext(null);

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

function EarlierHeading() {
  const { t } = useTranslation('reservations');
  return (
    <Text variant="overline" style={{ padding: 4, paddingVertical: 8 }}>
      {t('list.earlier')}
    </Text>
  );
}

function Place({ index }) {
  const { stays, today, open } = use(Found);
  const isPast = (at) => stays[at]?.checkOut < today;
  return (
    <>
      {isPast(index) && !isPast(index - 1) && <EarlierHeading />}
      {stays[index] && <StayRow stay={stays[index]} onOpen={open} />}
    </>
  );
}

const renderPlace = ({ index }) => <Place index={index} />;
const keyOfPlace = (_, index) => String(index);

/** The list knows only how many places it has, so a keystroke changes texts and builds nothing. */
const Places = memo(function Places({ ref, count, inView, hasAny, onClear, onEndReached }) {
  const paddingBottom = useBottomClearance({ floating: true });
  return (
    <FlatList
      ref={ref}
      testID="stay-list"
      data={Array(count).fill(null)}
      keyExtractor={keyOfPlace}
      renderItem={renderPlace}
      strictMode
      initialNumToRender={inView}
      maxToRenderPerBatch={6}
      windowSize={2}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      ListEmptyComponent={<NothingListed hasAny={hasAny} onClear={onClear} />}
    />
  );
});

/** A new search starts at the top. The rows in view there change at once, and the others just after. */
function useTopFirst(stays, inView) {
  const later = useDeferredValue(stays);
  return later === stays ? stays : [...stays.slice(0, inView), ...later.slice(inView)];
}

export function StayList() {
  const { t } = useTranslation('reservations');
  const today = useToday();
  const open = useOpenStay();
  const list = useRef(null);
  const inView = Math.ceil((useWindowDimensions().height - HEIGHT_OF_CONTROLS) / ROW_HEIGHT);
  const [search, setSearch] = useState(EVERYTHING);
  const { found, hasAny } = useFoundStays(search, today);
  const stays = useTopFirst(found, inView);

  const change = useCallback((some) => {
    list.current.scrollToOffset({ offset: 0, animated: false });
    setSearch((before) => ({ ...before, limit: PAGE_SIZE, ...some }));
  }, []);
  const setFilters = useCallback((filters) => change({ filters }), [change]);
  const clear = useCallback(() => change(EVERYTHING), [change]);
  const showMore = useCallback(
    () => setSearch((before) => ({ ...before, limit: before.limit + PAGE_SIZE })),
    [],
  );

  return (
    <>
      <PlainView style={styles.controls}>
        <SearchBox
          label={t('list.search')}
          value={search.query}
          onChange={(query) => change({ query })}
        />
        <StayFilters filters={search.filters} onChange={setFilters} />
      </PlainView>
      <Found value={{ stays, today, open }}>
        <Places
          ref={list}
          count={found.length}
          inView={inView}
          hasAny={hasAny}
          onClear={clear}
          onEndReached={found.length === search.limit ? showMore : undefined}
        />
      </Found>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: sizes.gutter, paddingBottom: 4 },
});
