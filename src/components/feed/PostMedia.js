import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {getStillImageUrl} from '../../../functions/shared/feed';
import {usePostMedia} from '../../hooks/feed/usePostMedia';
import {ROUTES} from '../../navigation/routes';
import AudioPlayer from '../common/AudioPlayer';
import SpringPressable from '../common/SpringPressable';
import ConcealedMedia from './ConcealedMedia';
import MediaGrid from './MediaGrid';
import MediaThumbnail from './MediaThumbnail';

/** The photos, video or recording of a post. isOwn is true for its author. */
const PostMedia = ({postId, media: cachedMedia, isOwn = false}) => {
  const navigation = useNavigation();
  const {media, revealedUrls, getReason, revealItem} = usePostMedia({
    postId,
    cachedMedia,
    isOwn,
  });
  const [firstItem] = media;

  if (firstItem.type === 'audio' && !getReason(firstItem)) {
    return (
      <AudioPlayer
        loadUri={async () => firstItem.url}
        durationMs={firstItem.durationMs}
        waveform={firstItem.waveform}
      />
    );
  }

  const handleOpen = initialIndex =>
    navigation.navigate(ROUTES.POST_MEDIA, {
      postId,
      cachedMedia: media,
      initialIndex,
      isOwn,
      initialRevealedUrls: revealedUrls,
    });

  const renderItem = (item, index) =>
    getReason(item) ? (
      <ConcealedMedia
        item={item}
        reason={getReason(item)}
        onReveal={() => revealItem(item)}
      />
    ) : (
      <SpringPressable
        aria-label={
          item.type === 'video' ? 'Play video' : `Open photo ${index + 1}`
        }
        pressedScale={1}
        onPress={() => handleOpen(index)}
        style={StyleSheet.absoluteFill}>
        <MediaThumbnail item={item} uri={getStillImageUrl(item)} />
      </SpringPressable>
    );

  return <MediaGrid media={media} renderItem={renderItem} />;
};

export default PostMedia;
