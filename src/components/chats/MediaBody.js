import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet, View} from 'react-native';
import {useAttachmentUri} from '../../hooks/chats/useAttachment';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {ROUTES} from '../../navigation/routes';
import {radii, spacing} from '../../theme/tokens';
import {getAttachments} from '../../utils/chatAttachments';
import {formatDuration} from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import MessageTime from './MessageTime';

const WIDTH = 248;
const MIN_HEIGHT = 130;
const MAX_HEIGHT = 320;

/** The thumbnail of a photo or video. A request shows none until it is accepted. */
const MediaBody = ({message, content, status, isRequest, onSelect}) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const [attachment, thumbnail] = getAttachments(message, content);
  const {uri} = useAttachmentUri(thumbnail, !isRequest);
  const isVideo = content.kind === 'video';
  const height = Math.min(
    MAX_HEIGHT,
    Math.max(MIN_HEIGHT, (WIDTH * content.height) / content.width),
  );

  const handlePress = () => {
    const {senderId, sentAt} = message;
    navigation.navigate(ROUTES.CHAT_MEDIA, {
      attachment,
      isVideo,
      senderId,
      sentAt,
    });
  };

  return (
    <View>
      <SpringPressable
        aria-label={isVideo ? 'Play video' : 'Open photo'}
        pressedScale={1}
        onPress={handlePress}
        onLongPress={onSelect}
        style={[styles.frame, {height}]}>
        {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
        {(isVideo || !uri) && (
          <View style={styles.iconBackground}>
            <Icon
              name={isVideo ? 'play' : 'image-outline'}
              size={28}
              color="onFill"
            />
            {isRequest && (
              <AppText variant="label" color="onFill" style={styles.hint}>
                Tap to view
              </AppText>
            )}
          </View>
        )}
      </SpringPressable>
      <MessageTime
        message={message}
        status={status}
        prefix={isVideo ? formatDuration(content.durationMs) : null}
        isOnFill
        onSelect={onSelect}
        style={styles.time}
      />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      width: WIDTH,
      maxWidth: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.skeleton,
    },
    iconBackground: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.scrim,
    },
    hint: {paddingHorizontal: spacing.sm},
    time: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radii.full,
      backgroundColor: colors.scrim,
    },
  });

export default MediaBody;
