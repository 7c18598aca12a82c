import {
  formatPositionDetails,
  isPositionFresh,
} from '../../../functions/shared/sosMessage';
import {useServerTime} from '../../hooks/common/useServerTime';
import Icon from '../common/Icon';
import ListItem from '../common/ListItem';

/** Shows the age and accuracy of an event's position, and title while it is fresh. */
const PositionListItem = ({position, title}) => {
  const nowMs = useServerTime(1000);
  const isFresh = isPositionFresh(position, nowMs);
  return (
    <ListItem
      leading={
        isFresh ? (
          <Icon name="crosshairs-gps" color="accent" />
        ) : (
          <Icon name="history" color="warning" />
        )
      }
      title={isFresh ? title : 'Last known location'}
      subtitle={formatPositionDetails(position, nowMs)}
    />
  );
};

export default PositionListItem;
