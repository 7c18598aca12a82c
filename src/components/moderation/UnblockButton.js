import OperationButton from '../common/OperationButton';

const UnblockButton = ({userId, ...props}) => (
  <OperationButton
    label="Unblock"
    operationName="unblockUser"
    input={{userId}}
    {...props}
  />
);

export default UnblockButton;
