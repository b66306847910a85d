import { ActivityIndicator } from 'react-native';

import { useAction } from '../hooks/useAction.js';
import { corners, lifts, sizes, useColors } from '../theme/index.js';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const looks = {
  main: { ground: 'action', ink: 'on-action' },
  outline: { ground: 'card', ink: 'brand', edge: 'line' },
  soft: { ground: 'brand-wash', ink: 'brand' },
  plain: { ink: 'brand' },
  destructive: { ground: 'bad-wash', ink: 'bad' },
  onHero: { ground: 'hero-raised', ink: 'on-hero' },
};

function ButtonFrame({ variant, icon, iconSize, onPress, busy, style, children, ...rest }) {
  const colors = useColors();
  const action = useAction(onPress);
  const { ground, ink, edge = ground } = looks[variant];
  const working = busy || action.busy;
  return (
    <Tappable
      aria-busy={working}
      onPress={working ? undefined : () => void action.run()}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 8,
          borderWidth: 1,
          borderColor: colors[edge] ?? 'transparent',
          backgroundColor: colors[ground],
        },
        style,
      ]}
      {...rest}>
      {working ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={ink} />
      )}
      {children}
    </Tappable>
  );
}

/** While a promise from `onPress` is open the button is busy; a refusal shows as a toast. */
export function Button({ label, variant = 'main', compact, grow, style, ...rest }) {
  return (
    <ButtonFrame
      label={label}
      variant={variant}
      iconSize={compact ? 18 : 20}
      style={[
        {
          minHeight: compact ? sizes.touch : sizes.control,
          borderRadius: compact ? corners.chip : corners.control,
          paddingHorizontal: compact ? 12 : 16,
          paddingVertical: 4,
          maxWidth: '100%',
        },
        grow && { flexGrow: 1, flexShrink: 1 },
        style,
      ]}
      {...rest}>
      <Text
        variant={compact ? 'label' : 'strong'}
        color={looks[variant].ink}
        style={{ minWidth: 0, textAlign: 'center' }}>
        {label}
      </Text>
    </ButtonFrame>
  );
}

export function IconButton({ variant = 'outline', floating, ...rest }) {
  const side = floating ? 58 : sizes.touch;
  return (
    <ButtonFrame
      variant={floating ? 'main' : variant}
      iconSize={floating ? 28 : 22}
      style={[
        { width: side, height: side, borderRadius: corners.round },
        floating && { boxShadow: lifts.floating },
      ]}
      {...rest}
    />
  );
}
