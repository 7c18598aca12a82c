import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormContent from '../../components/common/FormContent';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CommunityRulesSheet from '../../components/moderation/CommunityRulesSheet';
import {useCommunityEditor} from '../../hooks/communities/useCommunityEditor';
import {useRulesGate} from '../../hooks/moderation/useRulesGate';
import {ROUTES} from '../../navigation/routes';

/** Edits params.community, or creates a community if there is none. */
const CommunityEditorScreen = ({navigation, route}) => {
  const community = route.params?.community;
  const rulesGate = useRulesGate();
  const {
    form,
    createdCommunity,
    isSaving,
    saveDetails,
    clearDraft,
    resetDraft,
  } = useCommunityEditor(community, communityId =>
    community
      ? navigation.goBack()
      : navigation.replace(ROUTES.COMMUNITY, {communityId}),
  );
  const isExisting = Boolean(community ?? createdCommunity);
  const handleSubmit = form.handleSubmit(details =>
    rulesGate.runAfterAcceptance(() => saveDetails(details)),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={isExisting ? 'Edit community' : 'New community'} />
      }
      footer={
        <Button
          label={isExisting ? 'Save' : 'Create community'}
          isLoading={isSaving}
          onPress={handleSubmit}
        />
      }>
      <FormContent isSaving={isSaving}>
        {createdCommunity && (
          <Banner
            tone="warning"
            message={`“${createdCommunity.name}” was already created. Saving changes it.`}
            actionLabel="Start new"
            onAction={resetDraft}
          />
        )}
        <FormField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={!community}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <FormField
          control={form.control}
          name="description"
          label="Description (optional)"
          hint="Say who it’s for and what people post here."
          multiline
        />
        <Banner
          icon="earth"
          message="Anyone on Earshot can find a community, read its posts and join it."
        />
      </FormContent>
      <CommunityRulesSheet gate={rulesGate} />
      <DiscardChangesDialog
        hasChanges={form.formState.isDirty && !isSaving}
        onDiscard={clearDraft}
      />
    </Screen>
  );
};

export default CommunityEditorScreen;
