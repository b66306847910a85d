import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton.js';
import { sizes, useColors } from '../theme/index.js';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row, Stack } from './layout';
import { Text } from './Text';

const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
const FLOATING_BUTTON_ROOM = 74;

const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The room to leave under scrolling content, so that its end clears the tab bar and home bar. */
export function useBottomClearance({ floating } = {}) {
  const { bottom } = useSafeAreaInsets();
  const tabBar = useIsTab() ? sizes.tabBar + 12 : 0;
  return bottom + tabBar + sizes.gutter + (floating ? FLOATING_BUTTON_ROOM : 0);
}

function TitleBar({ title, overline, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  const isTab = useIsTab();
  return (
    <Row
      {...column}
      gap={12}
      paddingHorizontal={sizes.gutter}
      paddingTop={isTab ? 16 : 12}
      paddingBottom={8}>
      {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      <Stack flex={1} paddingLeft={onBack ? 0 : 4}>
        {overline ? (
          <Text variant="overline" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions && <Row gap={8}>{actions}</Row>}
    </Row>
  );
}

/** The frame of every screen. With `scroll={false}` the children bring their own list. */
export function Screen({
  scroll = true,
  scrollRef,
  footer,
  floating,
  onBack,
  children,
  ...heading
}) {
  const navigation = useNavigation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isTab = useIsTab();
  const edge = useBottomClearance();
  const clearance = useBottomClearance({ floating });
  const canLeave = !isTab && navigation.canGoBack();
  const goBack = onBack ?? (canLeave ? () => navigation.goBack() : undefined);
  const hasTitleBar = Boolean(heading.title || goBack);

  useBackButton(onBack);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, paddingTop: top, backgroundColor: colors.page }}>
      {hasTitleBar && <TitleBar {...heading} onBack={goBack} />}
      {scroll ? (
        <FormScroll
          ref={scrollRef}
          contentContainerStyle={{
            ...column,
            gap: 16,
            paddingHorizontal: sizes.gutter,
            paddingTop: hasTitleBar ? 8 : 16,
            paddingBottom: footer ? 24 : clearance,
          }}>
          {children}
        </FormScroll>
      ) : (
        <Stack {...column} flex={1} minHeight={0}>
          {children}
        </Stack>
      )}
      {footer && (
        <Stack backgroundColor="card" borderTopWidth={1} borderColor="line">
          <Stack
            {...column}
            gap={8}
            paddingHorizontal={sizes.gutter}
            paddingTop={12}
            paddingBottom={edge - 4}>
            {footer}
          </Stack>
        </Stack>
      )}
      {floating && (
        <Stack position="absolute" right={sizes.gutter} bottom={edge}>
          {floating}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}
