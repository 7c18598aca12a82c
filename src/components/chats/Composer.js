import {StyleSheet, View} from 'react-native';
import {MAX_MESSAGE_LENGTH} from '../../../functions/shared/chats';
import {useComposer} from '../../hooks/chats/useComposer';
import {useVoiceNote} from '../../hooks/chats/useVoiceNote';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import {formatCount} from '../../utils/format';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import Footnote from '../common/Footnote';
import IconButton from '../common/IconButton';
import MessageField from './MessageField';
import MessageQuote from './MessageQuote';
import VoiceNoteField from './VoiceNoteField';

const BUTTON_SIZE = 50;

const Composer = ({range, replyToId, onCancelReply, onSent}) => {
  const styles = useThemedStyles(createStyles);
  const destination = {chatId: range.chatId, replyToId};
  const composer = useComposer(destination, onSent);
  const voiceNote = useVoiceNote(destination, onSent);
  const hasVoiceNote =
    voiceNote.recorder.isRecording || Boolean(voiceNote.unsentFile);

  const getButtonProps = () => {
    if (hasVoiceNote) {
      return {label: 'Send voice note', onPress: voiceNote.sendVoiceNote};
    }
    return composer.text
      ? {
          label: 'Send',
          isDisabled: !composer.canSend,
          onPress: composer.sendText,
        }
      : {
          icon: 'microphone',
          label: 'Record a voice note',
          onPress: voiceNote.recorder.startRecording,
        };
  };

  return (
    <>
      {replyToId && (
        <View style={styles.row}>
          <View style={styles.quote}>
            <MessageQuote range={range} messageId={replyToId} />
          </View>
          <IconButton
            icon="close"
            label="Cancel reply"
            size={BUTTON_SIZE}
            onPress={onCancelReply}
          />
        </View>
      )}
      {composer.excessLength > 0 && (
        <Footnote color="dangerText">
          {`Too long by ${formatCount(composer.excessLength, 'character')}. The limit is ${MAX_MESSAGE_LENGTH}.`}
        </Footnote>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          {hasVoiceNote ? (
            <VoiceNoteField voiceNote={voiceNote} />
          ) : (
            <MessageField composer={composer} replyToId={replyToId} />
          )}
        </View>
        <IconButton
          icon="send"
          variant="primary"
          size={BUTTON_SIZE}
          {...getButtonProps()}
        />
      </View>
      <DiscardChangesDialog hasChanges={voiceNote.recorder.isRecording} />
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
    quote: {flex: 1},
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'flex-end',
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });

export default Composer;
