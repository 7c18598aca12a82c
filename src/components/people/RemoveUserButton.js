import {useState} from 'react';
import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';

/** After a confirmation, runs the operation that removes input.userId from a list. */
const RemoveUserButton = ({operationName, input, message, onRemoved}) => {
  const {displayName} = useUser(input.userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeUser, isPending] = useOperation(operationName, {
    onSuccess: () => onRemoved(input.userId),
  });

  return (
    <>
      <Button
        label="Remove"
        aria-label={`Remove ${displayName}`}
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Remove ${displayName}?`}
        message={message}
        confirmLabel="Remove"
        isPending={isPending}
        onConfirm={() => removeUser(input)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RemoveUserButton;
