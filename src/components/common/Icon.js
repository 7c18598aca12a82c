import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useColors} from '../../hooks/common/useThemedStyles';

/** A decorative Material Design icon. color names a color token. */
const Icon = ({name, size = 24, color = 'text'}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useColors()[color]}
  />
);

export default Icon;
