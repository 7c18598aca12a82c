import {useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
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
  const {width} = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const listRef = useRef(null);

  const renderItem = ({item}) => (
    <View style={[styles.page, {width}]}>
      {getReason(item) ? (
        <ConcealedMedia
          item={item}
          reason={getReason(item)}
          onReveal={() => revealItem(item)}
        />
      ) : (
        <FullMedia type={item.type} uri={item.url} hasControls />
      )}
    </View>
  );

  const renderStepButton = (icon, label, index) => (
    <IconButton
      icon={icon}
      label={label}
      color="onFill"
      isDisabled={!media[index]}
      onPress={() => listRef.current.scrollToIndex({index, animated: false})}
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
            {renderStepButton(
              'chevron-left',
              'Previous photo',
              currentIndex - 1,
            )}
            <AppText variant="bodyStrong" color="onFill">
              {`${currentIndex + 1} of ${media.length}`}
            </AppText>
            {renderStepButton('chevron-right', 'Next photo', currentIndex + 1)}
          </>
        )}
      </View>
      <FlatList
        ref={listRef}
        data={media}
        keyExtractor={({url}) => url}
        renderItem={renderItem}
        horizontal
        pagingEnabled
        scrollEnabled={media.length > 1}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        onScroll={({nativeEvent}) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  closeButton: {marginRight: 'auto'},
  page: {height: '100%'},
});

export default PostMediaScreen;
