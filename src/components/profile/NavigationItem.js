import {useNavigation} from '@react-navigation/native';
import ListItem from '../common/ListItem';

const NavigationItem = ({routeName, ...props}) => {
  const navigation = useNavigation();
  return (
    <ListItem
      hasChevron
      onPress={() => navigation.navigate(routeName)}
      {...props}
    />
  );
};

export default NavigationItem;
