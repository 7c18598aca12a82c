import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useCanManagePost} from '../../hooks/feed/usePost';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import AuthorLink from './AuthorLink';
import ContentMenuButton from './ContentMenuButton';

const PostHeader = ({post, detailText}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <AuthorLink content={post} detailText={detailText} />
      <ContentMenuButton
        targetType="post"
        content={post}
        canDelete={useCanManagePost(post)}
        onEdit={() =>
          navigation.navigate(ROUTES.COMPOSE_POST, {editedPost: post})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

export default PostHeader;
