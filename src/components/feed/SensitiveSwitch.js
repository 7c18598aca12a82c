import Card from '../common/Card';
import SwitchListItem from '../common/SwitchListItem';

const SensitiveSwitch = ({value, onChange}) => (
  <Card isPadded={false}>
    <SwitchListItem
      icon="eye-off-outline"
      title="Mark as sensitive"
      subtitle="Blurred until someone taps it"
      value={value}
      onChange={onChange}
    />
  </Card>
);

export default SensitiveSwitch;
