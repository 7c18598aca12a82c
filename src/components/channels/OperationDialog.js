import {useOperation} from '../../hooks/common/useAction';
import ConfirmDialog from '../common/ConfirmDialog';

/** A ConfirmDialog that runs a server operation, and closes when it succeeds. */
const OperationDialog = ({
  operationName,
  input,
  onSuccess,
  onDismiss,
  ...props
}) => {
  const [runOperation, isPending] = useOperation(operationName, {
    onSuccess: () => {
      onDismiss();
      onSuccess?.();
    },
  });
  return (
    <ConfirmDialog
      isVisible
      isPending={isPending}
      onConfirm={() => runOperation(input)}
      onCancel={onDismiss}
      {...props}
    />
  );
};

export default OperationDialog;
