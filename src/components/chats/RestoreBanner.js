import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import Banner from '../common/Banner';

const RestoreBanner = ({style}) => {
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title="Chats are locked"
      message="Restore them to read and send on this phone."
      actionLabel="Restore"
      onAction={() => navigation.navigate(ROUTES.RESTORE_HISTORY)}
      style={style}
    />
  );
};

export default RestoreBanner;
