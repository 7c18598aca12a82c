import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import ListItem from '../../components/common/ListItem';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import SwitchListItem from '../../components/common/SwitchListItem';
import {usePermission} from '../../hooks/common/usePermission';
import {useNotificationSettings} from '../../hooks/notifications/useNotificationSettings';

const ITEMS_BY_CATEGORY = {
  channels: {
    icon: 'radio-handheld',
    title: 'Channels',
    subtitle: 'Invitations and requests',
  },
  chats: {
    icon: 'message-text-outline',
    title: 'Chats',
    subtitle: 'Messages and missed calls',
  },
  calls: {icon: 'phone-outline', title: 'Calls', subtitle: 'Incoming calls'},
  feed: {
    icon: 'view-agenda-outline',
    title: 'Feed',
    subtitle: 'Comments and followers',
  },
  live: {icon: 'broadcast', title: 'Live', subtitle: 'Streams and reminders'},
};

const NotificationSettingsScreen = () => {
  const {status, requestPermission, openSettings} =
    usePermission('notifications');
  const {disabledCategories, setCategoryEnabled} = useNotificationSettings();
  const isDenied = status === 'denied';

  return (
    <Screen header={<ScreenHeader title="Notifications" />}>
      <ScrollContent>
        {status !== 'granted' && (
          <Banner
            tone="warning"
            title="Notifications are off"
            message="You could miss calls and SOS alerts."
            actionLabel={isDenied ? 'Settings' : 'Allow'}
            onAction={isDenied ? openSettings : requestPermission}
          />
        )}
        <Section title="Safety">
          <ListItem
            icon="alarm-light-outline"
            title="SOS alerts"
            subtitle="From people who chose you as a contact"
            trailing={
              <AppText variant="label" color="secondaryText">
                Always on
              </AppText>
            }
          />
        </Section>
        <Section
          title="Notify me about"
          note="Notifications arrive only while Earshot is running on this phone.">
          {Object.entries(ITEMS_BY_CATEGORY).map(([category, item]) => (
            <SwitchListItem
              key={category}
              {...item}
              value={!disabledCategories.includes(category)}
              onChange={isEnabled => setCategoryEnabled(category, isEnabled)}
            />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default NotificationSettingsScreen;
