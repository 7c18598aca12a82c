import {useState} from 'react';
import {communityDetailsSchema} from '../../../functions/shared/communities';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import CommunityRulesSheet from '../../components/moderation/CommunityRulesSheet';
import {useOperation} from '../../hooks/common/useAction';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {useRulesGate} from '../../hooks/moderation/useRulesGate';
import {ROUTES} from '../../navigation/routes';
import {createId} from '../../utils/ids';

/** Edits params.community, or creates a community if there is none. */
const CommunityEditorScreen = ({navigation, route}) => {
  const community = route.params?.community;
  const [communityId] = useState(() => community?.id ?? createId());
  const rulesGate = useRulesGate();
  const form = useSchemaForm(communityDetailsSchema, {
    name: community?.name ?? '',
    description: community?.description ?? '',
  });
  const [saveCommunity, isSaving] = useOperation(
    community ? 'updateCommunity' : 'createCommunity',
    {
      onSuccess: () =>
        community
          ? navigation.goBack()
          : navigation.replace(ROUTES.COMMUNITY, {communityId}),
    },
  );
  const handleSubmit = form.handleSubmit(details =>
    rulesGate.runAfterAcceptance(() =>
      saveCommunity({communityId, ...details}),
    ),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={community ? 'Edit community' : 'New community'} />
      }
      footer={
        <Button
          label={community ? 'Save' : 'Create community'}
          isLoading={isSaving}
          onPress={handleSubmit}
        />
      }>
      <ScrollContent>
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
      </ScrollContent>
      <CommunityRulesSheet gate={rulesGate} />
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !isSaving} />
    </Screen>
  );
};

export default CommunityEditorScreen;
