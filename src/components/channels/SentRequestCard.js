import {memo} from 'react';
import {useOperation} from '../../hooks/common/useAction';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ChannelCard from './ChannelCard';

const SentRequestCard = ({request: {channel, channelId}}) => {
  const [cancelRequest, isCancelling] = useOperation('cancelJoinRequest');
  return (
    <ChannelCard channel={channel}>
      <AppText variant="metadata">Waiting for an admin to let you in.</AppText>
      <Button
        label="Withdraw request"
        variant="secondary"
        isCompact
        isLoading={isCancelling}
        onPress={() => cancelRequest({channelId})}
      />
    </ChannelCard>
  );
};

export default memo(SentRequestCard);
