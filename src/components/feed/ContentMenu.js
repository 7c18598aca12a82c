import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {useContentDeletion} from '../../hooks/feed/useContentDeletion';
import {ROUTES} from '../../navigation/routes';
import BottomSheet from '../common/BottomSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import ListItem from '../common/ListItem';
import BlockUserDialog from '../moderation/BlockUserDialog';

const TITLES = {post: 'Post', comment: 'Comment', story: 'Story'};

/** Edit, report, block and delete. The author can always delete content. */
const ContentMenu = ({targetType, content, canDelete, onEdit, onClose}) => {
  const navigation = useNavigation();
  const isOwn = useUserId() === content.authorId;
  const [step, setStep] = useState('menu');
  const [deleteContent, isDeleting] = useContentDeletion(targetType, onClose);

  const handleEdit = () => {
    onClose();
    onEdit();
  };

  const handleReport = () => {
    onClose();
    navigation.navigate(ROUTES.REPORT, {
      targetType,
      targetId: content.id,
      parentId: content.postId,
    });
  };

  return (
    <>
      <BottomSheet
        isVisible={step === 'menu'}
        title={TITLES[targetType]}
        onDismiss={onClose}>
        {isOwn && onEdit && (
          <ListItem icon="pencil-outline" title="Edit" onPress={handleEdit} />
        )}
        {!isOwn && (
          <>
            <ListItem
              icon="flag-outline"
              title="Report"
              onPress={handleReport}
            />
            <ListItem
              icon="account-cancel-outline"
              title="Block author"
              isDestructive
              onPress={() => setStep('block')}
            />
          </>
        )}
        {(isOwn || canDelete) && (
          <ListItem
            icon="delete-outline"
            title="Delete"
            isDestructive
            onPress={() => setStep('delete')}
          />
        )}
      </BottomSheet>
      <BlockUserDialog
        userId={content.authorId}
        isVisible={step === 'block'}
        onDismiss={onClose}
      />
      <ConfirmDialog
        isVisible={step === 'delete'}
        title={`Delete this ${targetType}?`}
        message="It’s removed for everyone. This can’t be undone."
        confirmLabel={`Delete ${targetType}`}
        isPending={isDeleting}
        onConfirm={() => deleteContent(content)}
        onCancel={onClose}
      />
    </>
  );
};

export default ContentMenu;
