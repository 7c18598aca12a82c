import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import ListItem from '../common/ListItem';
import Section from '../common/Section';

const SmsConsentField = ({control}) => {
  const {field, fieldState} = useController({control, name: 'smsConsent'});
  return (
    <Section note="We’ll text them a code and a link to confirm. They can opt out at any time, and their number is never shown to anyone.">
      <ListItem
        role="checkbox"
        aria-checked={field.value}
        icon={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        title="They agreed to get SOS texts from Earshot"
        isDestructive={fieldState.invalid}
        onPress={() => field.onChange(!field.value)}
      />
      {fieldState.error && (
        <AppText
          variant="metadata"
          color="dangerText"
          aria-live="polite"
          style={styles.error}>
          {fieldState.error.message}
        </AppText>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  error: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

export default SmsConsentField;
