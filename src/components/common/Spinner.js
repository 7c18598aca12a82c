import {ActivityIndicator} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';

const Spinner = ({color = 'accent', label = 'Loading', ...props}) => (
  <ActivityIndicator aria-label={label} color={useColors()[color]} {...props} />
);

export default Spinner;
