import ConcentricRings from '../common/ConcentricRings';
import Icon from '../common/Icon';

const BrandMark = ({size}) => (
  <ConcentricRings size={size} coreSize={size * 0.35} ringCount={3}>
    <Icon name="radio-handheld" size={size * 0.19} color="onFill" />
  </ConcentricRings>
);

export default BrandMark;
