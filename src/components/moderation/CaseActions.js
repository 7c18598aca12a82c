import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOperation} from '../../hooks/common/useAction';
import {spacing} from '../../theme/tokens';
import {TARGET_NOUNS} from '../../utils/moderationLabels';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';

const REMOVAL_TEXT = {
  verb: 'Remove',
  message: 'It’s removed for everyone. This can’t be undone.',
};
const SUSPENSION_TEXT = {
  verb: 'Suspend',
  message:
    'They leave all public channels and communities, and can’t sign in. Their name, photo, posts, comments, stories, streams and professional profile are deleted for good.',
};

const CaseActions = ({moderationCase, onResolved}) => {
  const {id, targetType, targetId, parentId} = moderationCase;
  const target = {targetType, targetId, parentId};
  const noun = TARGET_NOUNS[targetType];
  const {verb, message} =
    targetType === 'user' ? SUSPENSION_TEXT : REMOVAL_TEXT;
  const [isConfirming, setIsConfirming] = useState(false);
  const callbacks = {onSuccess: () => onResolved(id)};
  const [dismissCase, isDismissing] = useOperation(
    'dismissModerationCase',
    callbacks,
  );
  const [removeContent, isRemoving] = useOperation(
    'removeReportedContent',
    callbacks,
  );

  return (
    <View style={styles.row}>
      <Button
        label="Dismiss"
        variant="secondary"
        isCompact
        isLoading={isDismissing}
        onPress={() => dismissCase(target)}
        style={styles.button}
      />
      <Button
        label={verb}
        variant="danger"
        isCompact
        isDisabled={isDismissing}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`${verb} this ${noun}?`}
        message={message}
        confirmLabel={`${verb} ${noun}`}
        isPending={isRemoving}
        onConfirm={() => removeContent(target)}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});

export default CaseActions;
