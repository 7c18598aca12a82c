import {useContext} from 'react';
import {useController} from 'react-hook-form';
import {FormSavingContext} from '../../context/FormSavingContext';
import TextField from './TextField';

/** A TextField bound to the field name of a useSchemaForm control. */
const FormField = ({control, name, ...props}) => {
  const {field, fieldState} = useController({control, name});
  const isSaving = useContext(FormSavingContext);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      readOnly={isSaving}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormField;
