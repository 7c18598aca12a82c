import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import ToastAnchor from '../../components/common/ToastAnchor';
import ConcealedMedia from '../../components/feed/ConcealedMedia';
import FullMedia from '../../components/feed/FullMedia';
import MediaStatus from '../../components/feed/MediaStatus';
import ViewerFrame from '../../components/feed/ViewerFrame';
import {usePostMedia} from '../../hooks/feed/usePostMedia';
import {spacing} from '../../theme/tokens';

/** The route has initialIndex and the options of usePostMedia. */
const PostMediaScreen = ({navigation, route}) => {
  const {initialIndex, ...options} = route.params;
  const {media, isDeleted, getReason, revealItem} = usePostMedia(options);
  const [index, setIndex] = useState(initialIndex);
  const item = media[index];
  const reason = getReason(item);

  const handleStep = step => media[index + step] && setIndex(index + step);

  const renderStepButton = (icon, label, step) => (
    <IconButton
      icon={icon}
      label={label}
      color="onFill"
      isDisabled={!media[index + step]}
      onPress={() => handleStep(step)}
    />
  );

  const renderMedia = () => {
    if (isDeleted) {
      return <MediaStatus message="This post was deleted." />;
    }
    return reason ? (
      <ConcealedMedia
        item={item}
        reason={reason}
        onReveal={() => revealItem(item)}
      />
    ) : (
      <FullMedia
        type={item.type}
        uri={item.url}
        hasControls
        onSwipe={handleStep}
      />
    );
  };

  return (
    <ViewerFrame>
      <ToastAnchor>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label="Close"
            color="onFill"
            onPress={navigation.goBack}
            style={styles.closeButton}
          />
          {media.length > 1 && (
            <>
              {renderStepButton('chevron-left', 'Previous photo', -1)}
              <AppText variant="bodyStrong" color="onFill">
                {`${index + 1} of ${media.length}`}
              </AppText>
              {renderStepButton('chevron-right', 'Next photo', 1)}
            </>
          )}
        </View>
      </ToastAnchor>
      <View key={item.url} style={styles.page}>
        {renderMedia()}
      </View>
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  closeButton: {marginRight: 'auto'},
  page: {flex: 1},
});

export default PostMediaScreen;
