import { ChannelBlockScreen } from '../../screens/channels/ChannelBlockScreen';
import { ChannelFormScreen } from '../../screens/channels/ChannelFormScreen';
import { ChannelScreen } from '../../screens/channels/ChannelScreen';
import { ChannelsScreen } from '../../screens/channels/ChannelsScreen';
import { ConflictScreen } from '../../screens/channels/ConflictScreen';

export const channelsRoutes = {
  Channels: { screen: ChannelsScreen, path: 'channels' },
  Channel: { screen: ChannelScreen, path: 'channels/:id' },
  ChannelForm: { screen: ChannelFormScreen, path: 'channel-form' },
  ChannelBlock: { screen: ChannelBlockScreen, path: 'channel-block/:id' },
  Conflict: { screen: ConflictScreen, path: 'conflict/:id' },
};
