import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useStreamMessages} from '../../hooks/live/useStreamChat';
import StreamMessage from './StreamMessage';

const renderMessage = ({item}) => <StreamMessage message={item} />;

const StreamMessageList = ({streamId}) => (
  <FlatList
    inverted
    data={useStreamMessages(streamId)}
    renderItem={renderMessage}
    showsVerticalScrollIndicator={false}
    style={styles.list}
  />
);

const styles = StyleSheet.create({list: {flexGrow: 0, maxHeight: '42%'}});

export default memo(StreamMessageList);
