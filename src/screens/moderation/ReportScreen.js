import {reportDetailsSchema} from '../../../functions/shared/moderation';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormContent from '../../components/common/FormContent';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Section from '../../components/common/Section';
import ReportConsequence from '../../components/moderation/ReportConsequence';
import ReportReasonPicker from '../../components/moderation/ReportReasonPicker';
import {useDraftForm} from '../../hooks/common/useDraftForm';
import {useToast} from '../../hooks/common/useToast';
import {useSubmitReport} from '../../hooks/moderation/useModeration';
import {TARGET_NOUNS} from '../../utils/moderationLabels';

const ReportScreen = ({navigation, route}) => {
  const {targetType, targetId, parentId} = route.params;
  const noun = TARGET_NOUNS[targetType];
  const {showToast} = useToast();
  const draftKey = `report/${targetType}/${targetId}`;
  const [form, clearDraft] = useDraftForm(draftKey, reportDetailsSchema, {
    reason: null,
    note: '',
    shouldBlockAuthor: false,
    shouldLeaveChannel: targetType === 'channel',
  });
  const {reason, note} = form.watch();

  const [submitReport, isSubmitting] = useSubmitReport({
    onFulfilled: clearDraft,
    onSuccess: () => {
      showToast({
        message: `Thanks. A moderator will review this ${noun}.`,
        tone: 'success',
      });
      navigation.goBack();
    },
  });
  const handleSubmit = form.handleSubmit(details => {
    // The screen stays mounted during its closing transition.
    if (navigation.isFocused()) {
      submitReport({targetType, targetId, parentId, ...details});
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={`Report ${noun}`} />}
      footer={
        <Button
          label="Send report"
          isDisabled={!reason}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <FormContent isSaving={isSubmitting}>
        <Section
          title={`What’s wrong with this ${noun}?`}
          note="If someone is in danger, call your local emergency number.">
          <ReportReasonPicker
            reason={reason}
            onChange={value => form.setValue('reason', value)}
          />
        </Section>
        {reason && (
          <>
            <ReportConsequence
              targetType={targetType}
              targetId={targetId}
              form={form}
            />
            <FormField
              control={form.control}
              name="note"
              label="Details (optional)"
              hint="Only moderators see this, without your name."
              multiline
            />
          </>
        )}
      </FormContent>
      <DiscardChangesDialog
        hasChanges={note !== '' && !isSubmitting}
        onDiscard={clearDraft}
      />
    </Screen>
  );
};

export default ReportScreen;
