import {StyleSheet, View} from 'react-native';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import UserListItem from '../common/UserListItem';
import PostMedia from '../feed/PostMedia';

const ReportedContent = ({content: {authorId, title, text, media}}) => (
  <Card isPadded={false} style={styles.card}>
    <UserListItem
      userId={authorId}
      hasChevron
      onPress={useOpenProfile(authorId)}
    />
    {title || text || media.length > 0 ? (
      <View style={styles.body}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        {text ? <AppText>{text}</AppText> : null}
        {media.length > 0 && (
          <PostMedia media={media.map(item => ({...item, sensitive: true}))} />
        )}
      </View>
    ) : null}
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

export default ReportedContent;
