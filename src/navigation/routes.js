export const TABS = {
  CHANNELS: 'Channels',
  CHATS: 'Chats',
  FEED: 'Feed',
  NEIGHBORHOOD: 'Neighborhood',
  PROFILE: 'Profile',
};

export const ROUTES = {
  TABS: 'Tabs',

  // Channels
  CHANNEL: 'Channel',
  CLIP_HISTORY: 'ClipHistory',
  CREATE_CHANNEL: 'CreateChannel',
  JOIN_CHANNEL: 'JoinChannel',
  CHANNEL_INVITE: 'ChannelInvite',
  INVITE_MEMBER: 'InviteMember',
  CHANNEL_INVITATIONS: 'ChannelInvitations',
  CHANNEL_MEMBERS: 'ChannelMembers',
  CHANNEL_REQUESTS: 'ChannelRequests',
  CHANNEL_BANS: 'ChannelBans',
  CHANNEL_SETTINGS: 'ChannelSettings',

  // SOS
  SOS_SETUP: 'SosSetup',
  SOS_ADD_USER: 'SosAddUser',
  SOS_ADD_PHONE: 'SosAddPhone',
  SOS_PHONE_CONTACTS: 'SosPhoneContacts',
  SOS_COUNTRY: 'SosCountry',
  SOS_TRIGGER: 'SosTrigger',
  SOS_RECEIVED: 'SosReceived',

  // Chats and calls
  CHAT: 'Chat',
  NEW_CHAT: 'NewChat',
  NEW_GROUP: 'NewGroup',
  NAME_GROUP: 'NameGroup',
  CHAT_DETAILS: 'ChatDetails',
  CHAT_REQUESTS: 'ChatRequests',
  ADD_CHAT_MEMBERS: 'AddChatMembers',
  RENAME_CHAT: 'RenameChat',
  SAFETY_CODE: 'SafetyCode',
  CHAT_MEDIA: 'ChatMedia',
  RECOVERY_CODE: 'RecoveryCode',
  RESTORE_HISTORY: 'RestoreHistory',
  CALL: 'Call',

  // Feed
  USER_PROFILE: 'UserProfile',
  PEOPLE_SEARCH: 'PeopleSearch',
  FOLLOW_LIST: 'FollowList',
  COMPOSE_POST: 'ComposePost',
  POST: 'Post',
  POST_MEDIA: 'PostMedia',
  COMPOSE_STORY: 'ComposeStory',
  STORY_VIEWER: 'StoryViewer',

  // Communities
  COMMUNITY: 'Community',
  COMMUNITY_EDITOR: 'CommunityEditor',
  COMMUNITY_MEMBERS: 'CommunityMembers',

  // Neighborhood
  CHOOSE_AREA: 'ChooseArea',
  PRO_PROFILE: 'ProProfile',
  PRO_PROFILE_EDITOR: 'ProProfileEditor',

  // Moderation
  REPORT: 'Report',
  COMMUNITY_RULES: 'CommunityRules',
  MODERATION_QUEUE: 'ModerationQueue',
  BLOCKED_USERS: 'BlockedUsers',

  // Live
  STREAM_EDITOR: 'StreamEditor',
  LIVE_STREAM: 'LiveStream',

  // Profile
  EDIT_PROFILE: 'EditProfile',
  PLAN: 'Plan',
  PERMISSIONS: 'Permissions',
  PREFERENCES: 'Preferences',
  NOTIFICATION_SETTINGS: 'NotificationSettings',
  ACCOUNT: 'Account',
  ABOUT: 'About',
};
