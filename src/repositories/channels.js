import {collection, doc, query, where} from 'firebase/firestore';
import {subscribeToDocument} from './common/listeners';
import {searchDocuments} from './common/search';

/** Follows the user's channel list and each channel that it names. */
const subscribeToJoinedChannels = (db, userId, {onValue, onError}) => {
  const listenersById = new Map();
  let channelIds = [];

  const emitIfComplete = () => {
    const channels = channelIds.map(id => listenersById.get(id).channel);
    if (!channels.includes(undefined)) {
      onValue(channels.filter(Boolean));
    }
  };

  const startListener = ({channelId, joinedAt}) => {
    const listener = {channel: undefined, joinedAt};
    const setChannel = channel => {
      listener.channel = channel && {...channel, joinedAt};
      emitIfComplete();
    };
    listener.stop = subscribeToDocument(doc(db, 'channels', channelId), {
      onValue: setChannel,
      // After a removal, the denial can arrive before the updated list.
      onError: error =>
        error.code === 'not-allowed' ? setChannel(null) : onError(error),
    });
    listenersById.set(channelId, listener);
  };

  const handleList = list => {
    const entries = list?.entries ?? [];
    channelIds = entries.map(({channelId}) => channelId);
    for (const [id, listener] of listenersById) {
      if (entries[channelIds.indexOf(id)]?.joinedAt !== listener.joinedAt) {
        listener.stop();
        listenersById.delete(id);
      }
    }
    entries
      .filter(({channelId}) => !listenersById.has(channelId))
      .forEach(startListener);
    emitIfComplete();
  };

  const unsubscribeFromList = subscribeToDocument(
    doc(db, 'channelLists', userId),
    {onValue: handleList, onError},
  );
  return () => {
    unsubscribeFromList();
    listenersById.forEach(listener => listener.stop());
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
