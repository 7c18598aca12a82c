import {usePermission} from '../../hooks/common/usePermission';
import Banner from '../common/Banner';

const PermissionWarning = ({permissionName, message}) => {
  const {status, requestPermission, openSettings} =
    usePermission(permissionName);
  const isDenied = status === 'denied';
  return status === 'granted' ? null : (
    <Banner
      tone="warning"
      message={message}
      actionLabel={isDenied ? 'Settings' : 'Allow'}
      onAction={isDenied ? openSettings : requestPermission}
    />
  );
};

export default PermissionWarning;
