import {getEventPosition} from '../../../functions/shared/sos';
import {usePermission} from '../../hooks/common/usePermission';
import {useSosActions, useSosPosition} from '../../hooks/sos/useSosAlert';
import Icon from '../common/Icon';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import PositionListItem from './PositionListItem';

/** Says "sharing" only of a position that the server holds. event can be null. */
const OwnLocationCard = ({alert, event}) => {
  const {status, requestPermission, openSettings} = usePermission('location');
  const {enableLocationSharing} = useSosActions();
  const localPosition = useSosPosition();
  const sharedPosition = event && getEventPosition(event);

  const renderItem = () => {
    if (!alert.isSharingLocation) {
      return (
        <ListItem
          icon="cellphone-marker"
          title="Share this phone’s location"
          subtitle="This SOS was started elsewhere."
          hasChevron
          onPress={enableLocationSharing}
        />
      );
    }
    if (status !== 'granted') {
      return (
        <ListItem
          leading={<Icon name="crosshairs-off" color="warning" />}
          title="Location unavailable"
          subtitle="Allow it so they can find you."
          hasChevron
          onPress={status === 'denied' ? openSettings : requestPermission}
        />
      );
    }
    if (sharedPosition) {
      return (
        <PositionListItem
          position={sharedPosition}
          title="Sharing your location"
        />
      );
    }
    return localPosition ? (
      <ListItem
        icon="crosshairs-gps"
        title="Location found"
        subtitle="It goes out with your alert."
      />
    ) : (
      <ListItem
        leading={<Icon name="crosshairs-question" color="warning" />}
        title="Location unavailable"
        subtitle="Still searching. Is location turned on?"
      />
    );
  };

  return <Section>{renderItem()}</Section>;
};

export default OwnLocationCard;
