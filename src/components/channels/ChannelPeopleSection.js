import {useNavigation} from '@react-navigation/native';
import {hasRole} from '../../../functions/shared/channels';
import {useJoinRequests} from '../../hooks/channels/useChannelAccess';
import {ROUTES} from '../../navigation/routes';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ListItem from '../common/ListItem';
import Section from '../common/Section';

const ChannelPeopleSection = ({channel, role}) => {
  const navigation = useNavigation();
  const requestCount = useJoinRequests(channel.id, role).data?.length;
  const isAdmin = hasRole(role, 'admin');

  const getLinkProps = routeName => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName, {channelId: channel.id}),
  });

  return (
    <Section title="People">
      <ListItem
        icon="account-multiple-outline"
        title="Members"
        trailing={
          <AppText color="secondaryText">{channel.memberCount}</AppText>
        }
        {...getLinkProps(ROUTES.CHANNEL_MEMBERS)}
      />
      <ListItem
        icon="account-plus-outline"
        title="Invite people"
        {...getLinkProps(ROUTES.CHANNEL_INVITE)}
      />
      {isAdmin && channel.type === 'workplace' && (
        <ListItem
          icon="account-clock-outline"
          title="Requests to join"
          trailing={requestCount > 0 && <Badge count={requestCount} />}
          {...getLinkProps(ROUTES.CHANNEL_REQUESTS)}
        />
      )}
      {isAdmin && (
        <ListItem
          icon="cancel"
          title="Banned people"
          {...getLinkProps(ROUTES.CHANNEL_BANS)}
        />
      )}
    </Section>
  );
};

export default ChannelPeopleSection;
