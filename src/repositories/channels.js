import {collection, doc, query, where} from 'firebase/firestore';
import {subscribeToDocument} from './common/listeners';
import {searchDocuments} from './common/reads';

/** Follows the user's channel list and each channel that it names. */
const subscribeToJoinedChannels = (db, userId, {onValue, onError}) => {
  const entriesById = new Map();
  let channelIds = [];

  const emitIfComplete = () => {
    const channels = channelIds.map(id => entriesById.get(id).channel);
    if (!channels.includes(undefined)) {
      onValue(channels.filter(Boolean));
    }
  };

  const createEntry = channelId => {
    const entry = {channel: undefined};
    const setChannel = channel => {
      entry.channel = channel;
      emitIfComplete();
    };
    entry.unsubscribe = subscribeToDocument(doc(db, 'channels', channelId), {
      onValue: setChannel,
      // After a removal, the denial can arrive before the updated list.
      onError: error =>
        error.code === 'not-allowed' ? setChannel(null) : onError(error),
    });
    return entry;
  };

  const handleList = list => {
    channelIds = list?.channelIds ?? [];
    for (const [id, entry] of entriesById) {
      if (!channelIds.includes(id) || entry.channel === null) {
        entry.unsubscribe();
        entriesById.delete(id);
      }
    }
    channelIds
      .filter(id => !entriesById.has(id))
      .forEach(id => entriesById.set(id, createEntry(id)));
    emitIfComplete();
  };

  const unsubscribeFromList = subscribeToDocument(
    doc(db, 'channelLists', userId),
    {onValue: handleList, onError},
  );
  return () => {
    unsubscribeFromList();
    entriesById.forEach(entry => entry.unsubscribe());
  };
};

export const createChannelRepository = ({db, userId}) => ({
  subscribeToJoinedChannels: observer =>
    subscribeToJoinedChannels(db, userId, observer),

  searchChannels: searchText =>
    searchDocuments(
      query(collection(db, 'channels'), where('type', '==', 'public')),
      searchText,
      channel => [channel.name],
    ),
});
