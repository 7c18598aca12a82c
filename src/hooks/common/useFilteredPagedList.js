import {useCallback, useEffect, useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {api} from '../../store/common/api';
import {usePagedList} from './useRequest';

const MIN_VISIBLE_ITEM_COUNT = 5;

const acceptItem = () => true;

/**
 * Like usePagedList, with only the items for which isVisible returns true and
 * with `removeItem(id)`. It loads further pages while few items remain.
 */
export const useFilteredPagedList = (
  endpoint,
  argument,
  isVisible = acceptItem,
) => {
  const dispatch = useDispatch();
  const list = usePagedList(endpoint, argument);
  const data = useMemo(
    () => list.data?.filter(isVisible),
    [isVisible, list.data],
  );
  const needsMoreItems =
    list.hasMore && !list.error && data?.length < MIN_VISIBLE_ITEM_COUNT;

  useEffect(() => {
    if (needsMoreItems) {
      list.loadMore();
    }
  });

  const removeItem = useCallback(
    itemId =>
      dispatch(
        api.util.updateQueryData(endpoint.name, argument, ({pages}) => {
          for (const page of pages) {
            page.items = page.items.filter(({id}) => id !== itemId);
          }
        }),
      ),
    [argument, dispatch, endpoint],
  );

  return {
    ...list,
    data,
    isLoading: list.isLoading || (needsMoreItems && data.length === 0),
    removeItem,
  };
};
