import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before the screen is left while hasChanges. A form passes
 * `isDirty && !isSaving`, so that it can navigate away when it has saved.
 */
const DiscardChangesDialog = ({hasChanges, onDiscard}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  const handleDiscard = () => {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default DiscardChangesDialog;
