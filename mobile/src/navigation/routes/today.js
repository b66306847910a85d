import { AttentionScreen } from '../../screens/today/AttentionScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';

export const todayRoutes = {
  Today: { screen: TodayScreen, path: '' },
  Attention: { screen: AttentionScreen, path: 'attention/:kind' },
};
