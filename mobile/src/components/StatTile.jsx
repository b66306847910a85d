import { Card } from './Card';
import { IconChip } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

export function StatTile({ icon, tone = 'warm', label, value, caption }) {
  return (
    <Card flexGrow={1} flexBasis={130} gap={12}>
      <IconChip name={icon} tone={tone} />
      <Stack gap={2}>
        <Text variant="label" color="ink-soft">
          {label}
        </Text>
        <Text variant="heading" role={undefined}>
          {value}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Stack>
    </Card>
  );
}

export function TileGrid({ children }) {
  return (
    <Row flexWrap="wrap" gap={12} alignItems="stretch">
      {children}
    </Row>
  );
}
