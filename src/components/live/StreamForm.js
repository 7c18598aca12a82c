import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {streamFormSchema} from '../../../functions/shared/live';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {useStreamSubmission} from '../../hooks/live/useStreamSubmission';
import {useRulesGate} from '../../hooks/moderation/useRulesGate';
import {getErrorMessage} from '../../utils/errorMessages';
import Button from '../common/Button';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import FormContent from '../common/FormContent';
import FormField from '../common/FormField';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import CommunityRulesSheet from '../moderation/CommunityRulesSheet';
import AudienceField from './AudienceField';
import ScheduleField from './ScheduleField';

const TIME_ERROR_CODES = ['stream-time-past', 'stream-time-too-far'];

const getDefaultValues = ({
  title = '',
  audience = 'public',
  communityId = null,
  scheduledAt = null,
  reminder = true,
} = {}) => ({title, audience, communityId, scheduledAt, reminder});

/** Edits a scheduled stream, or creates one if stream is undefined. */
const StreamForm = ({stream}) => {
  const isFocused = useIsFocused();
  const scrollRef = useRef(null);
  const rulesGate = useRulesGate();
  const form = useSchemaForm(streamFormSchema, getDefaultValues(stream));
  const [submitDetails, isSaving] = useStreamSubmission(stream, error => {
    const isTimeError = TIME_ERROR_CODES.includes(error.code);
    if (isTimeError) {
      form.setError('scheduledAt', {message: getErrorMessage(error)});
    }
    return isTimeError;
  });
  const isImmediate = form.watch('scheduledAt') === null;
  const saveLabel = stream ? 'Save changes' : 'Schedule stream';

  const handleSubmit = form.handleSubmit(details =>
    rulesGate.runAfterAcceptance(() => submitDetails(details)),
  );

  return (
    <Screen
      header={<ScreenHeader title={stream ? 'Edit stream' : 'New stream'} />}
      footer={
        <Button
          label={isImmediate ? 'Preview camera' : saveLabel}
          isLoading={isSaving}
          onPress={handleSubmit}
        />
      }>
      <FormContent ref={scrollRef} isSaving={isSaving}>
        <FormField
          control={form.control}
          name="title"
          label="Title"
          placeholder="What’s happening?"
          returnKeyType="done"
        />
        <AudienceField control={form.control} />
        <ScheduleField
          control={form.control}
          isOptional={!stream}
          onErrorLayout={() =>
            scrollRef.current?.scrollToEnd({animated: false})
          }
        />
      </FormContent>
      <CommunityRulesSheet gate={rulesGate} />
      <DiscardChangesDialog
        hasChanges={form.formState.isDirty && isFocused && !isSaving}
      />
    </Screen>
  );
};

export default StreamForm;
