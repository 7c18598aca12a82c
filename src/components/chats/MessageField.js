import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import ActionSheet from '../common/ActionSheet';
import AppTextInput from '../common/AppTextInput';
import IconButton from '../common/IconButton';

/** The text box and attachment buttons of a useComposer result. */
const MessageField = ({composer, replyToId}) => {
  const {text, changeText, sendMedia, sendDocument, isPicking} = composer;
  const inputRef = useRef(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useEffect(() => {
    if (replyToId) {
      inputRef.current.focus();
    }
  }, [replyToId]);

  return (
    <>
      <IconButton
        icon="plus"
        label="Attach"
        color="secondaryText"
        isLoading={isPicking}
        onPress={() => setIsSheetVisible(true)}
      />
      <AppTextInput
        ref={inputRef}
        aria-label="Message"
        placeholder="Message"
        multiline
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      {!text && (
        <IconButton
          icon="image-outline"
          label="Send a photo or video"
          color="secondaryText"
          onPress={sendMedia}
        />
      )}
      <ActionSheet
        isVisible={isSheetVisible}
        title="Attach"
        actions={[
          {icon: 'image-outline', title: 'Photo or video', onPress: sendMedia},
          {
            icon: 'file-document-outline',
            title: 'Document',
            onPress: sendDocument,
          },
        ]}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  input: {maxHeight: 132, marginRight: spacing.md, paddingVertical: 6},
});

export default MessageField;
