import {useOperation} from '../../hooks/common/useAction';
import Button from './Button';

/** A compact button that runs the server operation operationName with input. */
const OperationButton = ({operationName, input, onSuccess, ...props}) => {
  const [runOperation, isPending] = useOperation(operationName, {onSuccess});
  return (
    <Button
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={() => runOperation(input)}
      {...props}
    />
  );
};

export default OperationButton;
