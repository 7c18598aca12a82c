import {FlatList, StyleSheet} from 'react-native';
import {useRoster} from '../../hooks/radio/useRoster';
import {spacing} from '../../theme/tokens';
import RosterMember from './RosterMember';

const Roster = ({channelId, avatarSize}) => (
  <FlatList
    horizontal
    data={useRoster(channelId)}
    renderItem={({item: {id, ...member}}) => (
      <RosterMember userId={id} avatarSize={avatarSize} {...member} />
    )}
    initialNumToRender={6}
    windowSize={3}
    showsHorizontalScrollIndicator={false}
    style={styles.list}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0},
  content: {paddingHorizontal: spacing.lg},
});

export default Roster;
