import { styled, View } from '@tamagui/core';

export const Stack = styled(View, { flexDirection: 'column', minWidth: 0, position: 'relative' });

export const Row = styled(Stack, { flexDirection: 'row', alignItems: 'center' });

export const Divider = styled(View, { height: 1, backgroundColor: 'line' });
