import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import Button from '../common/Button';

const GoLiveButton = () => {
  const navigation = useNavigation();
  return (
    <Button
      label="Go live"
      icon="broadcast"
      variant="text"
      isCompact
      onPress={() => navigation.navigate(ROUTES.STREAM_EDITOR)}
    />
  );
};

export default GoLiveButton;
