import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AuthorLink, {AUTHOR_AVATAR_SIZE} from './AuthorLink';
import ContentMenuButton from './ContentMenuButton';
import PostText from './PostText';

const CommentRow = ({comment, canDelete}) => (
  <View style={styles.row}>
    <View style={styles.header}>
      <AuthorLink content={comment} />
      <ContentMenuButton
        targetType="comment"
        content={comment}
        canDelete={canDelete}
        color="secondaryText"
      />
    </View>
    <View style={styles.body}>
      <PostText text={comment.text} isCollapsible />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 6},
  header: {flexDirection: 'row', alignItems: 'center'},
  body: {paddingLeft: AUTHOR_AVATAR_SIZE + spacing.md},
});

export default memo(CommentRow);
