import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useClips} from '../../hooks/radio/useClips';
import {ROUTES} from '../../navigation/routes';
import {
  MAX_SINGLE_LINE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Footnote from '../common/Footnote';
import Icon from '../common/Icon';
import Skeleton from '../common/Skeleton';
import CatchUpControls from './CatchUpControls';
import ClipListItem from './ClipListItem';
import {CLIP_ROW_HEIGHT} from './ClipRowLayout';
import PillButton from './PillButton';

/** Its height depends only on rowCount, so the talk button never moves. */
const RecentClips = ({channelId, rowCount}) => {
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const {data: items = [], isLoading, error, retry} = useClips(channelId);
  const hasFailed = items.length === 0 && error !== null;

  const getTitle = () => {
    if (rowCount === 0 && items.some(({job}) => job?.error)) {
      return 'Clip not sent yet';
    }
    if (hasFailed) {
      return 'Clips didn’t load';
    }
    return items.length > 0 || isLoading ? 'Recent' : 'No clips yet';
  };

  const renderRows = () => {
    if (items.length > 0) {
      return items
        .slice(0, rowCount)
        .map(item => <ClipListItem key={item.id} item={item} nowMs={nowMs} />);
    }
    return isLoading ? (
      <Skeleton
        rowCount={rowCount}
        cardHeight={CLIP_ROW_HEIGHT - spacing.md}
        style={styles.skeleton}
      />
    ) : (
      <View style={styles.message}>
        {rowCount > 1 && (
          <Icon
            name={hasFailed ? 'alert-circle-outline' : 'waveform'}
            size={32}
            color="accent"
          />
        )}
        <Footnote>
          {error
            ? getErrorMessage(error)
            : 'What is said here is kept as clips to replay.'}
        </Footnote>
      </View>
    );
  };

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <CatchUpControls channelId={channelId}>
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
            style={styles.title}>
            {getTitle()}
          </AppText>
        </CatchUpControls>
        {hasFailed && (
          <PillButton variant="text" label="Try again" onPress={retry} />
        )}
        {items.length > 0 && (
          <PillButton
            variant="text"
            label={items.length > 1 ? `See all ${items.length}` : 'See all'}
            onPress={() =>
              navigation.navigate(ROUTES.CLIP_HISTORY, {channelId})
            }
          />
        )}
      </View>
      {rowCount > 0 && (
        <View style={[styles.rows, {height: rowCount * CLIP_ROW_HEIGHT}]}>
          {renderRows()}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  title: {flexShrink: 1},
  rows: {marginTop: -spacing.xs, marginBottom: spacing.sm},
  skeleton: {flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg},
  message: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});

export default RecentClips;
