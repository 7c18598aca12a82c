import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {DockInsetContext} from '../../context/DockInsetContext';
import {useServices} from '../../context/ServicesContext';
import {useColors} from '../../hooks/common/useThemedStyles';
import {useIsHidden} from '../../hooks/moderation/useIsHidden';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Footnote from '../common/Footnote';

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
  const hasAction = source.isLoading || source.hasMore || source.error;

  return (
    <View style={[styles.container, {paddingBottom}]}>
      <Footnote icon="information-outline">
        Not official emergency information
      </Footnote>
      <Card isPadded={false} style={styles.card}>
        <MapView
          center={center}
          radiusM={radiusKm * 1000}
          circleRadiusM={radiusKm * 1000}
          pins={pins}
          onPinPress={postId => navigation.navigate(ROUTES.POST, {postId})}
          style={StyleSheet.absoluteFill}
        />
        {!hasAction && pins.length === 0 && (
          <Badge
            text={`No posts within ${radiusKm} km yet`}
            fill="surface"
            color="text"
            style={styles.emptyLabel}
          />
        )}
        {hasAction && (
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
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  card: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  action: {margin: spacing.md},
  emptyLabel: {
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default NearbyMap;
