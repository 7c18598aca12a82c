import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useCommentForm} from '../../hooks/feed/useCommentForm';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import AppTextInput from '../common/AppTextInput';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import IconButton from '../common/IconButton';
import CommunityRulesSheet from '../moderation/CommunityRulesSheet';

const CommentComposer = ({postId, inputRef, onSent}) => {
  const styles = useThemedStyles(createStyles);
  const {field, errorMessage, rulesGate, isSending, sendComment} =
    useCommentForm(postId, onSent);
  const hasText = field.value.trim() !== '';

  return (
    <View style={styles.composer}>
      {errorMessage && (
        <AppText aria-live="polite" variant="metadata" color="dangerText">
          {errorMessage}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={[styles.field, errorMessage && styles.invalidField]}>
          <AppTextInput
            ref={inputRef}
            aria-label="Comment"
            placeholder="Add a comment"
            multiline
            value={field.value}
            onChangeText={field.onChange}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label="Send comment"
          variant="primary"
          isDisabled={!hasText || isSending}
          isLoading={isSending}
          onPress={sendComment}
        />
      </View>
      <CommunityRulesSheet gate={rulesGate} />
      <DiscardChangesDialog
        hasChanges={hasText && !isSending}
        onDiscard={() => field.onChange('')}
      />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    composer: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outline,
    },
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
    field: {
      flex: 1,
      flexDirection: 'row',
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    invalidField: {borderColor: colors.dangerText},
    // The margin offsets the border, so one line is as high as the button.
    input: {maxHeight: 120, marginVertical: -1, paddingHorizontal: spacing.lg},
  });

export default CommentComposer;
