import { corners } from '../theme/index.js';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', icon }) {
  return (
    <Row
      gap={4}
      paddingHorizontal={10}
      paddingVertical={3}
      maxWidth="100%"
      borderRadius={corners.round}
      backgroundColor={`${tone}-wash`}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}
