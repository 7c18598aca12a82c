import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useColors} from '../../hooks/common/useThemedStyles';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import CoordinatesLabel from './CoordinatesLabel';
import PositionListItem from './PositionListItem';

const MIN_RADIUS_M = 150;

const SenderLocationCard = ({position}) => {
  const {MapView} = useServices().views;
  const colors = useColors();
  const center = position && {lat: position.lat, lng: position.lng};

  return (
    <Card isPadded={false} style={styles.card}>
      {position ? (
        <>
          <PositionListItem position={position} title="Live location" />
          <View style={styles.map}>
            <MapView
              center={center}
              radiusM={Math.max(MIN_RADIUS_M, 1.5 * position.accuracyM)}
              circleRadiusM={position.accuracyM}
              pins={[
                {
                  ...center,
                  id: 'sender',
                  label: 'Their location',
                  color: colors.danger,
                },
              ]}
              style={StyleSheet.absoluteFill}
            />
            <CoordinatesLabel position={position} />
          </View>
        </>
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title="Location unavailable"
          message="It appears here as soon as their phone can share it."
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  map: {flexGrow: 1, minHeight: 140},
});

export default SenderLocationCard;
