import {
  MAX_DESCRIPTION_LENGTH,
  MAX_SKILL_COUNT,
  proProfileSchema,
} from '../../../functions/shared/proProfiles';
import {useDraftForm} from '../../hooks/common/useDraftForm';
import {useRulesGate} from '../../hooks/moderation/useRulesGate';
import {useLocateDevice} from '../../hooks/neighborhood/useCoarseLocation';
import {useSaveProProfile} from '../../hooks/neighborhood/useProProfiles';
import Button from '../common/Button';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import FormContent from '../common/FormContent';
import FormField from '../common/FormField';
import Screen from '../common/Screen';
import Section from '../common/Section';
import SwitchListItem from '../common/SwitchListItem';
import CommunityRulesSheet from '../moderation/CommunityRulesSheet';
import CategoryField from './CategoryField';

const getFormValues = profile => ({
  headline: profile?.headline ?? '',
  category: profile?.category ?? '',
  skillsText: profile?.skills.join(', ') ?? '',
  description: profile?.description ?? '',
  location: profile?.region ? {lat: profile.lat, lng: profile.lng} : null,
  visible: profile?.visible ?? true,
});

/** profile is null for a user who has none yet. */
const ProProfileForm = ({header, profile, onSaved}) => {
  const [form, clearDraft] = useDraftForm(
    'proProfile',
    proProfileSchema,
    getFormValues(profile),
  );
  const {control, formState, handleSubmit, setValue, watch} = form;
  const rulesGate = useRulesGate();
  const setField = (name, value) => setValue(name, value, {shouldDirty: true});
  const [saveProfile, isSaving] = useSaveProProfile({
    onFulfilled: clearDraft,
    onSuccess: onSaved,
  });
  const [locateDevice, isLocating] = useLocateDevice({
    onSuccess: coordinates => setField('location', coordinates),
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Save"
          isLoading={isSaving || isLocating}
          onPress={handleSubmit(values =>
            rulesGate.runAfterAcceptance(() => saveProfile(values)),
          )}
        />
      }>
      <FormContent isSaving={isSaving}>
        <FormField
          control={control}
          name="headline"
          label="Headline"
          placeholder="Licensed plumber"
        />
        <CategoryField control={control} />
        <FormField
          control={control}
          name="skillsText"
          label="Skills"
          placeholder="Leak repair, water heaters, drains"
          hint={`Up to ${MAX_SKILL_COUNT}, with commas between them.`}
          multiline
        />
        <FormField
          control={control}
          name="description"
          label="Description"
          placeholder="Your experience, rates and hours"
          hint={`${watch('description').length} of ${MAX_DESCRIPTION_LENGTH} characters`}
          multiline
        />
        <Section>
          <SwitchListItem
            icon="map-marker-outline"
            title="Share my location"
            subtitle="Where you are now, rounded to about 100 m"
            value={watch('location') !== null}
            onChange={isShared =>
              isShared ? locateDevice() : setField('location', null)
            }
          />
          <SwitchListItem
            icon="eye-outline"
            title="Show in Connect"
            subtitle="Anyone on Earshot can find you"
            value={watch('visible')}
            onChange={isVisible => setField('visible', isVisible)}
          />
        </Section>
      </FormContent>
      <CommunityRulesSheet gate={rulesGate} />
      <DiscardChangesDialog
        hasChanges={formState.isDirty && !isSaving}
        onDiscard={clearDraft}
      />
    </Screen>
  );
};

export default ProProfileForm;
