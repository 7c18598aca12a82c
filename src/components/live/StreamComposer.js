import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useStreamComposer} from '../../hooks/live/useStreamChat';
import {useRulesGate} from '../../hooks/moderation/useRulesGate';
import {radii, spacing} from '../../theme/tokens';
import AppTextInput from '../common/AppTextInput';
import Footnote from '../common/Footnote';
import IconButton from '../common/IconButton';
import CommunityRulesSheet from '../moderation/CommunityRulesSheet';

const StreamComposer = ({streamId, isChatEnabled}) => {
  const styles = useThemedStyles(createStyles);
  const rulesGate = useRulesGate();
  const composer = useStreamComposer(streamId);

  const handleSend = () =>
    composer.canSend && rulesGate.runAfterAcceptance(composer.sendMessage);

  if (!isChatEnabled) {
    return <Footnote icon="message-off-outline">Chat is off</Footnote>;
  }
  return (
    <>
      {composer.errorMessage && (
        <Footnote color="dangerText">{composer.errorMessage}</Footnote>
      )}
      <View
        style={[styles.field, composer.errorMessage && styles.invalidField]}>
        <AppTextInput
          aria-label="Chat message"
          placeholder="Say something…"
          value={composer.text}
          onChangeText={composer.setText}
          returnKeyType="send"
          onSubmitEditing={handleSend}
        />
        <IconButton
          icon="send"
          label="Send"
          color="accent"
          isDisabled={!composer.canSend}
          isLoading={composer.isSending}
          onPress={handleSend}
        />
      </View>
      <CommunityRulesSheet gate={rulesGate} />
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    invalidField: {borderColor: colors.dangerText},
  });

export default memo(StreamComposer);
