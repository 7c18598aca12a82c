import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getDistanceKm} from '../../../functions/shared/geo';
import {useArea} from '../../hooks/neighborhood/useArea';
import {
  useNearbyPosts,
  useOpenNearbyComposer,
} from '../../hooks/neighborhood/useNearbyPosts';
import {spacing} from '../../theme/tokens';
import {formatDistance, RADII_KM} from '../../utils/distance';
import Banner from '../common/Banner';
import ChipBar from '../common/ChipBar';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import PostList from '../feed/PostList';
import NearbyMap from './NearbyMap';

const RADIUS_OPTIONS = RADII_KM.map(value => ({value, label: `${value} km`}));
const DESTINATION = {scope: 'neighborhood'};

const NearbyPosts = ({center}) => {
  const {radiusKm, updateArea} = useArea();
  const source = useNearbyPosts(center, radiusKm);
  const openComposer = useOpenNearbyComposer();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const hasLoadFailed = Boolean(source.error) && !source.data?.length;
  const getDetailText = useCallback(
    post => formatDistance(getDistanceKm(center, post)),
    [center],
  );

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.radius}>
          <ChipBar
            label="Radius"
            options={RADIUS_OPTIONS}
            value={radiusKm}
            onChange={value => updateArea({radiusKm: value})}
            isTonal
          />
        </View>
        <IconButton
          icon={isMapVisible ? 'format-list-bulleted' : 'map-outline'}
          label={isMapVisible ? 'Show list' : 'Show map'}
          color="accent"
          onPress={() => setIsMapVisible(!isMapVisible)}
        />
      </View>
      {isMapVisible ? (
        <NearbyMap source={source} center={center} radiusKm={radiusKm} />
      ) : (
        <PostList
          source={source}
          destination={DESTINATION}
          getDetailText={getDetailText}
          header={
            !hasLoadFailed && (
              <Banner message="Posts are not official emergency information." />
            )
          }
          emptyState={
            <EmptyState
              icon="home-group"
              message={`No one has posted within ${radiusKm}\u00a0km yet.`}
              actionLabel="Write a post"
              onAction={openComposer}
            />
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', paddingRight: spacing.xs},
  radius: {flex: 1},
});

export default NearbyPosts;
