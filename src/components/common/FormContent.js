import {StyleSheet} from 'react-native';
import {FormSavingContext} from '../../context/FormSavingContext';
import ScrollContent from './ScrollContent';

/**
 * The ScrollContent of a form. It takes no input while isSaving, because a
 * successful save would discard that input.
 */
const FormContent = ({isSaving, ...props}) => (
  <FormSavingContext value={isSaving}>
    <ScrollContent
      contentContainerStyle={isSaving && styles.disabled}
      {...props}
    />
  </FormSavingContext>
);

const styles = StyleSheet.create({
  disabled: {pointerEvents: 'none'},
});

export default FormContent;
