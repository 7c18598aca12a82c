import Section from '../common/Section';
import SwitchListItem from '../common/SwitchListItem';

const SensitiveSwitch = ({value, onChange}) => (
  <Section>
    <SwitchListItem
      icon="eye-off-outline"
      title="Mark as sensitive"
      subtitle="Hidden until someone taps it"
      value={value}
      onChange={onChange}
    />
  </Section>
);

export default SensitiveSwitch;
