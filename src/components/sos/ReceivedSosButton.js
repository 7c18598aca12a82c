import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useActiveReceivedEvents} from '../../hooks/sos/useReceivedSos';
import {ROUTES} from '../../navigation/routes';
import {radii} from '../../theme/tokens';
import Badge from '../common/Badge';
import BottomSheet from '../common/BottomSheet';
import SpringPressable from '../common/SpringPressable';
import UserAvatar from '../common/UserAvatar';
import UserListItem from '../common/UserListItem';

/** Leads back to another person's SOS for as long as it is active. */
const ReceivedSosButton = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const events = useActiveReceivedEvents();
  const {displayName} = useUser(events[0]?.ownerId);
  const [isChoosing, setIsChoosing] = useState(false);
  const isSingle = events.length === 1;

  const openEvent = ({id: eventId}) => {
    setIsChoosing(false);
    navigation.navigate(ROUTES.SOS_RECEIVED, {eventId});
  };

  return events.length === 0 ? null : (
    <>
      <SpringPressable
        aria-label={
          isSingle
            ? `SOS from ${displayName}`
            : `${events.length} active SOS alerts`
        }
        onPress={() => (isSingle ? openEvent(events[0]) : setIsChoosing(true))}
        style={styles.button}>
        <UserAvatar userId={events[0].ownerId} size={40} />
        <Badge
          text={isSingle ? '!' : undefined}
          count={events.length}
          fill="danger"
          style={styles.badge}
        />
      </SpringPressable>
      <BottomSheet
        isVisible={isChoosing}
        title="Active SOS alerts"
        onDismiss={() => setIsChoosing(false)}>
        {events.map(event => (
          <UserListItem
            key={event.id}
            userId={event.ownerId}
            hasChevron
            onPress={() => openEvent(event)}
          />
        ))}
      </BottomSheet>
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      padding: 2,
      borderRadius: radii.full,
      borderWidth: 3,
      borderColor: colors.danger,
      backgroundColor: colors.background,
    },
    badge: {position: 'absolute', top: -8, right: -8},
  });

export default ReceivedSosButton;
