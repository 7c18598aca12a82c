import {memo} from 'react';
import AppText from '../common/AppText';
import OperationButton from '../common/OperationButton';
import ChannelCard from './ChannelCard';

const SentRequestCard = ({request: {channel, channelId}}) => (
  <ChannelCard channel={channel}>
    <AppText variant="metadata">Waiting for an admin to let you in.</AppText>
    <OperationButton
      label="Withdraw request"
      operationName="cancelJoinRequest"
      input={{channelId}}
    />
  </ChannelCard>
);

export default memo(SentRequestCard);
