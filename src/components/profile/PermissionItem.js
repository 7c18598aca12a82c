import {usePermission} from '../../hooks/common/usePermission';
import Badge from '../common/Badge';
import ListItem from '../common/ListItem';

const BADGES_BY_STATUS = {
  granted: {text: 'Allowed', fill: 'receivingContainer', color: 'receiving'},
  denied: {text: 'Off', fill: 'dangerContainer', color: 'dangerText'},
  undetermined: {text: 'Allow'},
};

const PermissionItem = ({name, ...props}) => {
  const {status, requestPermission, openSettings} = usePermission(name);
  return (
    <ListItem
      trailing={<Badge {...BADGES_BY_STATUS[status]} />}
      onPress={status === 'undetermined' ? requestPermission : openSettings}
      {...props}
    />
  );
};

export default PermissionItem;
