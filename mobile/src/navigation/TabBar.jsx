import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon, Row, Tappable, Text } from '../components/index.js';
import { corners, lifts, sizes } from '../theme/index.js';

export const tabIcons = {
  Today: 'white-balance-sunny',
  Reservations: 'calendar-month-outline',
  Properties: 'home-city-outline',
  Finance: 'chart-box-outline',
  Settings: 'cog-outline',
};

// On the narrowest phones five German labels leave no room between them at the usual size.
const NARROW = 360;

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW;

  function open(route) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Row
      position="absolute"
      left={0}
      right={0}
      bottom={0}
      paddingTop={10}
      paddingHorizontal={8}
      paddingBottom={insets.bottom + 10}
      justifyContent="center"
      pointerEvents="box-none">
      {/* Content slides under the bar, and must not come out again below it. */}
      <Row
        position="absolute"
        top={10 + sizes.tabBar / 2}
        left={0}
        right={0}
        bottom={0}
        backgroundColor="page"
      />
      <Row
        role="tablist"
        flex={1}
        maxWidth={480}
        height={sizes.tabBar}
        alignItems="stretch"
        paddingHorizontal={6}
        borderRadius={corners.card + 2}
        backgroundColor="hero"
        boxShadow={lifts.floating}>
        {state.routes.map((route, index) => {
          const current = index === state.index;
          return (
            <Tappable
              key={route.key}
              role="tab"
              label={t(`tabs.${route.name}`)}
              aria-selected={current}
              onPress={() => open(route)}
              style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 3 }}>
              <Row
                width={sizes.touch}
                height={30}
                justifyContent="center"
                borderRadius={corners.round}
                backgroundColor={current ? 'action' : 'hero'}>
                <Icon
                  name={tabIcons[route.name]}
                  size={21}
                  color={current ? 'on-action' : 'on-hero-soft'}
                />
              </Row>
              <Text
                variant="tiny"
                color={current ? 'on-hero' : 'on-hero-soft'}
                allowFontScaling={false}
                style={isNarrow && { fontSize: 10, letterSpacing: -0.1 }}>
                {t(`tabs.${route.name}`)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Row>
  );
}
