import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {isSystemEntry} from '../../utils/chatThread';
import {getErrorMessage} from '../../utils/errorMessages';
import {isTransientError} from '../../utils/errors';
import AppText from '../common/AppText';
import UserAvatar from '../common/UserAvatar';
import MessageBubble from './MessageBubble';
import QueuedMessageButton from './QueuedMessageButton';
import SystemEntry from './SystemEntry';
import ThreadPill from './ThreadPill';

const AVATAR_SIZE = 28;

const getFailureText = error =>
  `Not sent. ${isTransientError(error) ? 'Tap to try again.' : getErrorMessage(error)}`;

/** status is the delivery state of an outgoing message, and otherwise null. */
const MessageRow = ({
  dayLabel,
  startsSequence,
  startsUnread,
  isGroup,
  ...bubbleProps
}) => {
  const {range, message, status} = bubbleProps;
  const hasSenderColumn = isGroup && !status;
  return (
    <View>
      {dayLabel && <ThreadPill text={dayLabel} />}
      {startsUnread && (
        <ThreadPill
          text="New messages"
          fill="primaryContainer"
          color="accent"
        />
      )}
      {isSystemEntry(message) ? (
        <SystemEntry chatId={range.chatId} message={message} />
      ) : (
        <View
          style={[
            styles.row,
            status && styles.outgoingRow,
            startsSequence && styles.firstRow,
          ]}>
          {hasSenderColumn && (
            <View style={styles.avatar}>
              {startsSequence && (
                <UserAvatar userId={message.senderId} size={AVATAR_SIZE} />
              )}
            </View>
          )}
          {message.type === 'queued' && (
            <QueuedMessageButton message={message} />
          )}
          <MessageBubble
            {...bubbleProps}
            showsSender={hasSenderColumn && startsSequence}
          />
        </View>
      )}
      {status === 'failed' && (
        <AppText variant="metadata" color="dangerText" style={styles.failure}>
          {getFailureText(message.error)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs},
  outgoingRow: {justifyContent: 'flex-end'},
  firstRow: {marginTop: spacing.sm},
  avatar: {
    width: AVATAR_SIZE,
    alignSelf: 'flex-end',
    marginRight: spacing.sm,
  },
  failure: {
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    textAlign: 'right',
  },
});

export default memo(MessageRow);
