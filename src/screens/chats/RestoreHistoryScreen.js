import {useState} from 'react';
import KeyIntroduction from '../../components/chats/KeyIntroduction';
import Button from '../../components/common/Button';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import TextField from '../../components/common/TextField';
import {
  useResetIdentity,
  useRestoreIdentity,
} from '../../hooks/chats/useRecovery';
import {useToast} from '../../hooks/common/useToast';
import {getErrorMessage} from '../../utils/errorMessages';

const RestoreHistoryScreen = ({navigation}) => {
  const {showToast} = useToast();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const finishWithToast = message => {
    showToast({message, tone: 'success'});
    navigation.goBack();
  };
  const [restoreIdentity, isRestoring] = useRestoreIdentity({
    onSuccess: () => finishWithToast('Your chats are restored.'),
    onError: error => {
      setErrorMessage(getErrorMessage(error));
      return true;
    },
  });
  const [resetIdentity, isResetting] = useResetIdentity({
    onSuccess: () => finishWithToast('You can chat again.'),
  });

  const handleChange = nextText => {
    setText(nextText);
    setErrorMessage(null);
  };
  const handleSubmit = () => restoreIdentity(text);

  return (
    <Screen
      header={<ScreenHeader title="Restore your chats" />}
      footer={
        <Button
          label="Restore chats"
          isLoading={isRestoring}
          onPress={handleSubmit}
        />
      }>
      <ScrollContent>
        <KeyIntroduction icon="lock-reset">
          Enter your recovery code to get back every message, including those
          sent while you were away.
        </KeyIntroduction>
        <TextField
          label="Recovery code"
          hint="Your previous phone shows it under Profile."
          errorMessage={errorMessage}
          value={text}
          onChangeText={handleChange}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={handleSubmit}
        />
        <Button
          label="I don’t have the code"
          variant="text"
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Start with new keys?"
        message="Your chats continue, but you’ll never be able to read their earlier messages. Others will see that your safety code changed."
        confirmLabel="Start with new keys"
        isPending={isResetting}
        onConfirm={resetIdentity}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default RestoreHistoryScreen;
