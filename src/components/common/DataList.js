import {useScrollToTop} from '@react-navigation/native';
import {useContext, useImperativeHandle, useRef} from 'react';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';
import {DockInsetContext} from '../../context/DockInsetContext';
import {useColors} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';
import Banner from './Banner';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';
import Spinner from './Spinner';

const getItemId = ({id}) => id;

/**
 * A virtualized list with loading, empty and error states, paging and pull to
 * refresh. source is the result of useListener, useRequest or usePagedList. With
 * cardHeight, items are spaced as cards and the skeleton has that height.
 */
const DataList = ({
  ref,
  source,
  emptyState,
  cardHeight,
  skeleton = <Skeleton cardHeight={cardHeight} />,
  contentContainerStyle,
  ...props
}) => {
  const colors = useColors();
  const paddingBottom = spacing.lg + useContext(DockInsetContext);
  const {data, isLoading, error, retry, loadMore, refresh} = source;
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(listRef);

  const renderPlaceholder = () => {
    if (isLoading) {
      return skeleton;
    }
    return (
      <View style={[styles.content, cardHeight && styles.fullWidth]}>
        {error ? <ErrorState error={error} onRetry={retry} /> : emptyState}
      </View>
    );
  };

  const renderFooter = () => {
    if (source.isLoadingMore) {
      return <Spinner style={styles.footer} />;
    }
    return loadMore && error && data?.length > 0 ? (
      <Banner
        tone="warning"
        message={getErrorMessage(error)}
        actionLabel="Try again"
        onAction={retry}
        style={!cardHeight && styles.footer}
      />
    ) : null;
  };

  return (
    <FlatList
      ref={listRef}
      data={data}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={source.isRefreshing ?? false}
          onRefresh={() => data && (refresh ?? retry)?.()}
          tintColor={colors.accent}
          colors={[colors.primary]}
        />
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={[
        styles.content,
        cardHeight && styles.cards,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  fullWidth: {marginHorizontal: -spacing.lg},
  footer: {margin: spacing.lg},
});

export default DataList;
