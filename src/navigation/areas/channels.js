import ChannelsHeaderActions from '../../components/channels/ChannelsHeaderActions';
import ChannelBansScreen from '../../screens/channels/ChannelBansScreen';
import ChannelInvitationsScreen from '../../screens/channels/ChannelInvitationsScreen';
import ChannelInviteScreen from '../../screens/channels/ChannelInviteScreen';
import ChannelMembersScreen from '../../screens/channels/ChannelMembersScreen';
import ChannelRequestsScreen from '../../screens/channels/ChannelRequestsScreen';
import ChannelSettingsScreen from '../../screens/channels/ChannelSettingsScreen';
import ChannelsScreen from '../../screens/channels/ChannelsScreen';
import CreateChannelScreen from '../../screens/channels/CreateChannelScreen';
import InviteMemberScreen from '../../screens/channels/InviteMemberScreen';
import JoinChannelScreen from '../../screens/channels/JoinChannelScreen';
import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import {ROUTES, TABS} from '../routes';

// getId gives each channel its own screen instance, and so its own state.
const declareChannelScreen = (name, component, subpath) => ({
  name,
  component,
  path: subpath && `channels/:channelId/${subpath}`,
  getId: ({params}) => params.channelId,
});

export default {
  sections: [
    {
      tabName: TABS.CHANNELS,
      component: ChannelsScreen,
      headerActions: ChannelsHeaderActions,
    },
  ],
  screens: [
    {name: ROUTES.CREATE_CHANNEL, component: CreateChannelScreen},
    {
      name: ROUTES.JOIN_CHANNEL,
      component: JoinChannelScreen,
      path: 'join/:code',
      getId: ({params}) => params?.code,
    },
    {
      name: ROUTES.CHANNEL_INVITATIONS,
      component: ChannelInvitationsScreen,
      path: 'invitations',
    },
    declareChannelScreen(ROUTES.CHANNEL_INVITE, ChannelInviteScreen, 'invite'),
    declareChannelScreen(ROUTES.INVITE_MEMBER, InviteMemberScreen),
    declareChannelScreen(
      ROUTES.CHANNEL_MEMBERS,
      ChannelMembersScreen,
      'members',
    ),
    declareChannelScreen(
      ROUTES.CHANNEL_REQUESTS,
      ChannelRequestsScreen,
      'requests',
    ),
    declareChannelScreen(ROUTES.CHANNEL_BANS, ChannelBansScreen),
    declareChannelScreen(
      ROUTES.CHANNEL_SETTINGS,
      ChannelSettingsScreen,
      'settings',
    ),
    {name: ROUTES.NOTIFICATION_SETTINGS, component: NotificationSettingsScreen},
  ],
};
