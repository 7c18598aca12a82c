import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {DockInsetContext} from '../../context/DockInsetContext';
import {useServices} from '../../context/ServicesContext';
import {useColors} from '../../hooks/common/useThemedStyles';
import {useIsHidden} from '../../hooks/moderation/useIsHidden';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import EmergencyNotice from './EmergencyNotice';

const MAX_PIN_LABEL_LENGTH = 60;

const getActionLabel = ({isLoading, error}) => {
  if (isLoading) {
    return 'Loading posts';
  }
  return error ? 'Posts didn’t load. Retry' : 'Show older posts';
};

const NearbyMap = ({source, center, radiusKm}) => {
  const navigation = useNavigation();
  const {MapView} = useServices().views;
  const {primary} = useColors();
  const isHidden = useIsHidden();
  const paddingBottom = spacing.sm + useContext(DockInsetContext);
  const pins = (source.data ?? [])
    .filter(
      ({id, authorId}) =>
        !isHidden({targetType: 'post', targetId: id, authorId}),
    )
    .map(({id, lat, lng, text}) => ({
      id,
      lat,
      lng,
      color: primary,
      label: [...(text || 'Photo')].slice(0, MAX_PIN_LABEL_LENGTH).join(''),
    }));

  return (
    <View style={[styles.container, {paddingBottom}]}>
      <EmergencyNotice />
      <Card isPadded={false} style={styles.card}>
        <MapView
          center={center}
          radiusM={radiusKm * 1000}
          circleRadiusM={radiusKm * 1000}
          pins={pins}
          onPinPress={postId => navigation.navigate(ROUTES.POST, {postId})}
          style={StyleSheet.absoluteFill}
        />
        {(source.isLoading || source.hasMore || source.error) && (
          <Button
            label={getActionLabel(source)}
            variant="inverse"
            isCompact
            isLoading={source.isLoading || source.isLoadingMore}
            onPress={source.error ? source.retry : source.loadMore}
            style={styles.action}
          />
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  card: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  action: {margin: spacing.md},
});

export default NearbyMap;
