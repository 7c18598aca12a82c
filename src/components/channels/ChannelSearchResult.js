import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useMembershipOperation} from '../../hooks/channels/useMembershipOperation';
import {formatCount} from '../../utils/format';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import ListItem from '../common/ListItem';

const ChannelSearchResult = ({channel, isJoined, onOpen, onSelect}) => {
  const {id: channelId, name, memberCount} = channel;
  const [joinChannel, isJoining] = useMembershipOperation('joinChannel', {
    onSuccess: () => onOpen(channelId),
  });
  const label = isJoined ? 'Open' : 'Join';

  return (
    <ListItem
      leading={<Avatar colorKey={channelId} icon="radio-handheld" />}
      title={name}
      titleLineCount={2}
      subtitle={formatCount(memberCount, 'member')}
      onPress={() => onSelect(channel)}
      action={
        <Button
          label={label}
          aria-label={`${label} ${name}`}
          variant={isJoined ? 'secondary' : 'tonal'}
          isCompact
          isLoading={isJoining}
          onPress={() =>
            isJoined ? onOpen(channelId) : joinChannel({channelId})
          }
          style={styles.button}
        />
      }
    />
  );
};

const styles = StyleSheet.create({button: {minWidth: 72}});

export default memo(ChannelSearchResult);
