import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UserSearchList from '../../components/common/UserSearchList';
import {ROUTES} from '../../navigation/routes';

const PeopleSearchScreen = ({navigation}) => (
  <Screen header={<ScreenHeader title="Find people" />}>
    <UserSearchList
      onSelect={({id}) =>
        navigation.navigate(ROUTES.USER_PROFILE, {userId: id})
      }
    />
  </Screen>
);

export default PeopleSearchScreen;
