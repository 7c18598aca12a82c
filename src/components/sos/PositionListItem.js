import {
  formatPositionDetails,
  isPositionFresh,
} from '../../../functions/shared/sosMessage';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useServerTime} from '../../hooks/common/useServerTime';
import Icon from '../common/Icon';
import ListItem from '../common/ListItem';

/** Shows the age and accuracy of an event's position, and title while it is live. */
const PositionListItem = ({position, title}) => {
  const nowMs = useServerTime(1000);
  const {isOnline} = useConnectivity();
  const isLive = isOnline && isPositionFresh(position, nowMs);
  return (
    <ListItem
      leading={
        isLive ? (
          <Icon name="crosshairs-gps" color="accent" />
        ) : (
          <Icon name="history" color="warning" />
        )
      }
      title={isLive ? title : 'Last known location'}
      subtitle={formatPositionDetails(position, nowMs)}
    />
  );
};

export default PositionListItem;
