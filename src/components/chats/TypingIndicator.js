import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useTypingMemberIds} from '../../hooks/chats/useTyping';
import {spacing} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import SummaryLine from './SummaryLine';

const TypingIndicator = ({chatId, messages}) => {
  const memberIds = useTypingMemberIds(chatId, messages);
  const {displayName} = useUser(memberIds[0]);
  const subject =
    memberIds.length > 1
      ? `${memberIds.length} people are`
      : `${getFirstName(displayName)} is`;
  return memberIds.length > 0 ? (
    <View style={styles.container}>
      <SummaryLine
        icon="dots-horizontal"
        text={`${subject} typing…`}
        variant="metadata"
        color="accent"
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  container: {paddingTop: spacing.sm, paddingLeft: spacing.xs},
});

export default TypingIndicator;
