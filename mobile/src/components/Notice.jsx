import { corners } from '../theme/index.js';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const toneIcons = {
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
};

export function Notice({ tone = 'brand', icon, title, message, children }) {
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      gap={10}
      padding={12}
      alignItems="flex-start"
      borderRadius={corners.control}
      backgroundColor={`${tone}-wash`}>
      <Icon name={icon ?? toneIcons[tone] ?? 'information-outline'} size={21} color={tone} />
      <Stack flex={1} gap={4}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={title ? 'ink' : tone}>{message}</Text> : null}
        {children}
      </Stack>
    </Row>
  );
}
