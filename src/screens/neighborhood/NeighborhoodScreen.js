import {useNavigation} from '@react-navigation/native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import NearbyPosts from '../../components/neighborhood/NearbyPosts';
import {
  useCoarseLocation,
  useLocateDevice,
} from '../../hooks/neighborhood/useCoarseLocation';
import {ROUTES} from '../../navigation/routes';

const NeighborhoodScreen = () => {
  const navigation = useNavigation();
  const {coordinates, isLocating} = useCoarseLocation();
  const [locateDevice, isRequesting] = useLocateDevice();

  if (coordinates) {
    return <NearbyPosts center={coordinates} />;
  }
  return (
    <ScrollContent>
      {isLocating ? (
        <Skeleton cardHeight={140} rowCount={3} />
      ) : (
        <EmptyState
          icon="map-marker-radius-outline"
          message="Choose your area to see what neighbors are posting."
          actionLabel="Set area on the map"
          onAction={() => navigation.navigate(ROUTES.CHOOSE_AREA)}>
          <Button
            label="Use my location"
            variant="text"
            isCompact
            isLoading={isRequesting}
            onPress={locateDevice}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
};

export default NeighborhoodScreen;
