import {useOperation} from '../../hooks/common/useAction';
import Button from '../common/Button';

const UnblockButton = ({userId}) => {
  const [unblockUser, isPending] = useOperation('unblockUser');
  return (
    <Button
      label="Unblock"
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={() => unblockUser({userId})}
    />
  );
};

export default UnblockButton;
