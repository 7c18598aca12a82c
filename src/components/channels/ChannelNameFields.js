import FormField from '../common/FormField';

const ChannelNameFields = ({control, type}) => (
  <>
    <FormField
      control={control}
      name="name"
      label="Channel name"
      autoCapitalize="words"
      returnKeyType="done"
    />
    {type === 'workplace' && (
      <FormField
        control={control}
        name="org"
        label="Organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
    )}
  </>
);

export default ChannelNameFields;
