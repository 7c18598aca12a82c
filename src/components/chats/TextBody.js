import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {getContentSummary} from '../../utils/chatLabels';
import LinkedText from '../common/LinkedText';
import MessageTime from './MessageTime';
import SummaryLine from './SummaryLine';

/** The text of a message or, without content, the reason for its absence. */
const TextBody = ({message, content, noticeCode, status, onSelect}) => (
  <View style={styles.body}>
    {content ? (
      <LinkedText
        text={content.text}
        color={status ? 'onFill' : 'text'}
        linkColor={status ? 'onFill' : 'accent'}
        onLinkLongPress={onSelect}
        style={styles.text}
      />
    ) : (
      <SummaryLine
        {...getContentSummary({noticeCode})}
        color={status ? 'onFill' : 'secondaryText'}
        numberOfLines={3}
      />
    )}
    <MessageTime
      message={message}
      status={status}
      onSelect={onSelect}
      style={styles.time}
    />
  </View>
);

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flexShrink: 1, maxWidth: '100%'},
  time: {marginLeft: 'auto', paddingBottom: 1},
});

export default TextBody;
