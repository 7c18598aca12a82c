import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {useShareLink} from '../../hooks/common/useShareLink';
import {ROUTES} from '../../navigation/routes';
import ActionSheet from '../common/ActionSheet';
import IconButton from '../common/IconButton';
import BlockUserDialog from '../moderation/BlockUserDialog';

const ProfileMenu = ({user, isBlocked}) => {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const isOtherUser = useUserId() !== user.id;
  const [openModal, setOpenModal] = useState(null);
  const handleDismiss = () => setOpenModal(null);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Profile options"
        onPress={() => setOpenModal('menu')}
      />
      <ActionSheet
        isVisible={openModal === 'menu'}
        title={user.displayName}
        onDismiss={handleDismiss}
        actions={[
          {
            icon: 'share-variant-outline',
            title: 'Share profile',
            onPress: () =>
              shareLink(`@${user.handle} on Earshot`, `people/${user.id}`),
          },
          isOtherUser && {
            icon: 'flag-outline',
            title: 'Report account',
            isDestructive: true,
            onPress: () =>
              navigation.navigate(ROUTES.REPORT, {
                targetType: 'user',
                targetId: user.id,
              }),
          },
          isOtherUser &&
            !isBlocked && {
              icon: 'account-cancel-outline',
              title: 'Block account',
              isDestructive: true,
              onPress: () => setOpenModal('block'),
            },
        ]}
      />
      <BlockUserDialog
        userId={user.id}
        isVisible={openModal === 'block'}
        onDismiss={handleDismiss}
      />
    </>
  );
};

export default ProfileMenu;
