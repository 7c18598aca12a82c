import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {spacing} from '../../theme/tokens';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import UserListItem from '../common/UserListItem';

/** A person whose alerts the current user has agreed to receive. */
const ConsentRow = ({invitation: {id: contactId, ownerId}}) => {
  const {displayName} = useUser(ownerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [revokeConsent, isRevoking] = useOperation('revokeSosConsent');
  return (
    <>
      <UserListItem
        userId={ownerId}
        action={
          <Button
            label="Stop"
            aria-label={`Stop alerts from ${displayName}`}
            variant="dangerText"
            isCompact
            onPress={() => setIsConfirming(true)}
            style={styles.stopButton}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Stop alerts from ${displayName}?`}
        message="You won’t know if they send an SOS. We’ll tell them that you opted out."
        confirmLabel="Stop alerts"
        isPending={isRevoking}
        onConfirm={() => revokeConsent({contactId})}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({stopButton: {marginHorizontal: -spacing.lg}});

export default ConsentRow;
