import {useState} from 'react';
import {getStory} from '../../store/feed/storyEndpoints';
import {useListener} from '../common/useListener';
import {useStoryEntries} from './useStories';

/**
 * Steps through storyIds, skipping stories that expire, are deleted or become
 * hidden. entry is undefined after the last one.
 */
export const useStorySequence = ({storyIds, initialStoryId}) => {
  const entriesById = new Map(useStoryEntries().map(item => [item.id, item]));
  const [storyId, setStoryId] = useState(initialStoryId);
  const getEntries = ids => ids.flatMap(id => entriesById.get(id) ?? []);

  const index = storyId ? storyIds.indexOf(storyId) : storyIds.length;
  const [entry, nextEntry] = getEntries(storyIds.slice(index));
  const previousEntry = getEntries(storyIds.slice(0, index)).pop();
  // Prefetches the next document, so that advancing shows no spinner for it.
  useListener(getStory, nextEntry?.id, {skip: !nextEntry});

  return {
    entry,
    authorEntries: getEntries(storyIds).filter(
      ({authorId}) => authorId === entry?.authorId,
    ),
    showNext: () => setStoryId(nextEntry?.id),
    showPrevious: () => setStoryId((previousEntry ?? entry).id),
  };
};
