import { spellingsOf } from '@rentals/engine/search.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from './Button';
import { SearchBox } from './form/Input';
import { Stack } from './layout';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 12;

function matching(options, query) {
  const [wanted] = spellingsOf(query.trim());
  if (!wanted) return options;
  return options.filter(({ label, hint = '' }) =>
    spellingsOf(`${label} ${hint}`).some((spelling) => spelling.includes(wanted)),
  );
}

/** Picks one value or, with `multiple`, a list of them. A long list can be searched. */
export function PickerSheet({ open, onClose, title, options, value, multiple, onChange }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const found = matching(options, query);
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);
  // In a long list the current choice would be out of sight.
  const listed =
    searchable && !multiple ? [...found].sort((a, b) => isChosen(b) - isChosen(a)) : found;

  function close() {
    setQuery('');
    onClose();
  }

  function pick(option) {
    if (multiple) {
      const others = value.filter((each) => each !== option.value);
      onChange(isChosen(option) ? others : [...others, option.value]);
    } else {
      onChange(option.value);
      onClose();
    }
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={title}
      scroll={false}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}>
      {searchable && (
        <Stack paddingHorizontal={20} paddingBottom={8}>
          <SearchBox label={t('search')} value={query} onChange={setQuery} />
        </Stack>
      )}
      <FlatList
        data={listed}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={SEARCH_FROM}
        style={searchable && { height: 420 }}
        contentContainerStyle={{ paddingHorizontal: 8 }}
        ListEmptyComponent={
          <Text color="ink-soft" style={{ padding: 12 }}>
            {t('nothingFound')}
          </Text>
        }
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={multiple ? 'checkbox' : 'radio'}
            checked={isChosen(item)}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}
