import FormField from '../common/FormField';

const LABELS_BY_NAME = {name: 'Channel name', org: 'Organization'};

const ChannelTextField = ({control, name}) => (
  <FormField
    control={control}
    name={name}
    label={LABELS_BY_NAME[name]}
    autoCapitalize="words"
    returnKeyType="done"
  />
);

export default ChannelTextField;
