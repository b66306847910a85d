import { corners, sizes, useColors } from '../theme/index.js';
import { Icon } from './Icon';
import { PlainView } from './plain';
import { Tappable } from './Tappable';
import { Text } from './Text';

const marks = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** One line of a picker (`role` radio or checkbox) or of a menu. */
export function OptionRow({ option, role = 'button', checked, onPress }) {
  const colors = useColors();
  const mark = marks[role]?.[Number(checked)];
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={option.disabled}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: sizes.control,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: corners.chip,
        backgroundColor: checked && role === 'radio' ? colors['brand-wash'] : undefined,
      }}>
      {option.icon && <Icon name={option.icon} color={option.destructive ? 'bad' : 'brand'} />}
      <PlainView style={{ flex: 1 }}>
        <Text variant={checked ? 'strong' : 'body'} color={option.destructive ? 'bad' : 'ink'}>
          {option.label}
        </Text>
        {option.hint ? (
          <Text variant="caption" color="neutral">
            {option.hint}
          </Text>
        ) : null}
      </PlainView>
      {mark && <Icon name={mark} color={checked ? 'brand' : 'line-strong'} />}
    </Tappable>
  );
}
