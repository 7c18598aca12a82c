import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';

/** A labelled input. errorMessage replaces hint below it. */
const TextField = ({label, icon, hint, errorMessage, onBlur, ...props}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      icon={icon}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={isFocused}
      isMultiline={props.multiline}>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...props}
        style={[props.multiline && styles.multilineInput, props.style]}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multilineInput: {minHeight: 120, textAlignVertical: 'top'},
});

export default TextField;
