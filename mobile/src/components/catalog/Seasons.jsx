import { withSeasonsCopiedToNextYear } from '@rentals/engine';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldError,
  ListRow,
  Notice,
  Row,
  RowCard,
  Section,
  useField,
  useFormat,
} from '../index.js';
import { SeasonSheet } from './SeasonSheet';
import { line, pricesText } from './summaries.js';

const byStart = (a, b) => a.from.localeCompare(b.from);

export function Seasons({ form }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  const { value: seasons, onChange, error } = useField(form, 'seasons');
  const [validFrom, validTo] = useWatch({ control: form.control, name: ['validFrom', 'validTo'] });
  // The position of the season in the sheet; one past the last means a new one.
  const [editing, setEditing] = useState(null);
  const others = seasons.filter((_, index) => index !== editing);
  const outsidePlan = seasons.some(
    ({ from, to }) => (validFrom && from < validFrom) || (validTo && to > validTo),
  );

  return (
    <Section title={t('season.title')} hint={t('season.hint')}>
      {seasons.length > 0 && (
        <RowCard>
          {seasons.map((season, index) => (
            <ListRow
              key={index}
              title={format.range(season.from, season.to)}
              subtitle={line(season.name, pricesText(t, season))}
              onPress={() => setEditing(index)}
            />
          ))}
        </RowCard>
      )}
      <FieldError error={error} />
      {outsidePlan ? <Notice tone="caution" message={t('season.outsidePlan')} /> : null}
      <Row flexWrap="wrap" gap={8}>
        <Button
          compact
          grow
          variant="soft"
          icon="plus"
          label={t('season.add')}
          onPress={() => setEditing(seasons.length)}
        />
        {seasons.length > 0 && (
          <Button
            compact
            grow
            variant="outline"
            icon="content-copy"
            label={t('season.copy')}
            onPress={() => onChange(withSeasonsCopiedToNextYear(seasons))}
          />
        )}
      </Row>
      {editing !== null && (
        <SeasonSheet
          season={seasons[editing]}
          onSave={(season) => onChange([...others, season].sort(byStart))}
          onRemove={() => onChange(others)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
