import {memo, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {usePublicationJobActions} from '../../hooks/feed/usePublicationJobs';
import {useRulesGate} from '../../hooks/moderation/useRulesGate';
import {radii, spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ConfirmDialog from '../common/ConfirmDialog';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import CommunityRulesSheet from '../moderation/CommunityRulesSheet';

const MEDIA_LABELS = {image: 'Photo', video: 'Video', audio: 'Recording'};

const getStatus = ({status, error}, isOnline) => {
  if (status === 'failed') {
    return {
      icon: 'alert-circle-outline',
      color: 'dangerText',
      text: 'Not posted',
      reason: getErrorMessage(error),
    };
  }
  if (!isOnline) {
    const text = 'Posts when you’re back online';
    return {icon: 'clock-outline', color: 'warning', text};
  }
  return error
    ? {icon: 'sync', color: 'warning', text: 'Not posted yet. Trying again…'}
    : {icon: 'upload', color: 'accent', text: 'Posting…'};
};

/** A post or story in the outbox, with its progress, retry and discard. */
const QueuedPostCard = ({job}) => {
  const styles = useThemedStyles(createStyles);
  const {files} = useServices();
  const {isOnline} = useConnectivity();
  const actions = usePublicationJobActions(job.id);
  const rulesGate = useRulesGate();
  const [isConfirming, setIsConfirming] = useState(false);
  const {text, media, storyId, isSensitive} = job.payload.input;
  const mediaType = media[0]?.type;
  const noun = storyId ? 'story' : 'post';
  const status = getStatus(job, isOnline);

  return (
    <Card isPadded={false}>
      <View style={styles.statusRow}>
        <Icon name={status.icon} size={20} color={status.color} />
        <AppText
          aria-live="polite"
          variant="label"
          color={status.color}
          style={styles.text}>
          {status.text}
        </AppText>
        {job.error && isOnline && (
          <IconButton
            icon="refresh"
            label={`Retry ${noun}`}
            onPress={() =>
              rulesGate.runAfterAcceptance(actions.retryPublication)
            }
          />
        )}
        <IconButton
          icon="close"
          label={`Discard ${noun}`}
          color="secondaryText"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {status.reason && (
        <AppText
          aria-live="polite"
          variant="metadata"
          color={status.color}
          style={styles.reason}>
          {status.reason}
        </AppText>
      )}
      <View style={styles.contentRow}>
        {['image', 'video'].includes(mediaType) && !isSensitive && (
          <Image
            source={{uri: files.getPersistedUri(job.payload.files[0].key)}}
            style={styles.thumbnail}
          />
        )}
        <AppText
          selectable
          numberOfLines={job.status === 'failed' ? undefined : 3}
          style={styles.excerpt}>
          {text || (storyId ? 'Your story' : MEDIA_LABELS[mediaType])}
        </AppText>
      </View>
      <View style={[styles.progress, {width: `${job.progress * 100}%`}]} />
      <CommunityRulesSheet gate={rulesGate} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Discard this ${noun}?`}
        message="It hasn’t been posted, and it won’t be saved."
        confirmLabel="Discard"
        onConfirm={actions.discardPublication}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    statusRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
    },
    text: {flex: 1, padding: spacing.sm},
    reason: {
      marginTop: -spacing.xs,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    contentRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    thumbnail: {width: 56, height: 56, borderRadius: radii.media},
    excerpt: {flex: 1, textAlign: 'auto'},
    progress: {height: 3, backgroundColor: colors.selection},
  });

export default memo(QueuedPostCard);
