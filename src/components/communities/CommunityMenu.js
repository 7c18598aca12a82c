import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {useShareLink} from '../../hooks/common/useShareLink';
import {useIsCommunityMember} from '../../hooks/communities/useCommunities';
import {ROUTES} from '../../navigation/routes';
import ActionSheet from '../common/ActionSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import IconButton from '../common/IconButton';

const CommunityMenu = ({community, isDeleting, onDelete}) => {
  const {id: communityId, name} = community;
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const isMember = useIsCommunityMember(communityId);
  const isOwner = useUserId() === community.ownerId;
  const [openModal, setOpenModal] = useState(null);
  const handleDismiss = () => setOpenModal(null);
  const [leaveCommunity, isLeaving] = useOperation('leaveCommunity', {
    onSuccess: handleDismiss,
  });

  const actions = [
    {
      icon: 'share-variant-outline',
      title: 'Share community',
      onPress: () =>
        shareLink(`Join ${name} on Earshot`, `communities/${communityId}`),
    },
    isOwner && {
      icon: 'pencil-outline',
      title: 'Edit community',
      onPress: () => navigation.navigate(ROUTES.COMMUNITY_EDITOR, {community}),
    },
    !isOwner && {
      icon: 'flag-outline',
      title: 'Report community',
      isDestructive: true,
      onPress: () =>
        navigation.navigate(ROUTES.REPORT, {
          targetType: 'community',
          targetId: communityId,
        }),
    },
    isMember &&
      community.memberCount > 1 && {
        icon: 'logout',
        title: 'Leave community',
        isDestructive: true,
        onPress: () => setOpenModal('leave'),
      },
    isOwner && {
      icon: 'delete-outline',
      title: 'Delete community',
      isDestructive: true,
      onPress: () => setOpenModal('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Community options"
        onPress={() => setOpenModal('menu')}
      />
      <ActionSheet
        isVisible={openModal === 'menu'}
        title={name}
        actions={actions}
        onDismiss={handleDismiss}
      />
      <ConfirmDialog
        isVisible={openModal === 'leave'}
        title={`Leave “${name}”?`}
        message={
          isOwner
            ? 'The member who has been here longest becomes the owner. Your posts stay.'
            : 'Your posts stay, and you can join again at any time.'
        }
        confirmLabel="Leave"
        isPending={isLeaving}
        onConfirm={() => leaveCommunity({communityId})}
        onCancel={handleDismiss}
      />
      <ConfirmDialog
        isVisible={openModal === 'delete'}
        title={`Delete “${name}”?`}
        message="All its posts are deleted for everyone. This can’t be undone."
        confirmLabel="Delete"
        isPending={isDeleting}
        onConfirm={onDelete}
        onCancel={handleDismiss}
      />
    </>
  );
};

export default CommunityMenu;
