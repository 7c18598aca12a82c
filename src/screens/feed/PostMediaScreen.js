import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import ConcealedMedia from '../../components/feed/ConcealedMedia';
import FullMedia from '../../components/feed/FullMedia';
import ViewerFrame from '../../components/feed/ViewerFrame';
import {useMediaConcealment} from '../../hooks/feed/useMediaConcealment';
import {spacing} from '../../theme/tokens';

const PostMediaScreen = ({navigation, route}) => {
  const {media, initialIndex, isOwn, revealedUrls} = route.params;
  const {getReason, revealItem} = useMediaConcealment(isOwn, revealedUrls);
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

  return (
    <ViewerFrame>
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
      <View key={item.url} style={styles.page}>
        {reason ? (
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
        )}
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
