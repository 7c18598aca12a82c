import {useState} from 'react';
import {channelFormSchema} from '../../../functions/shared/channels';
import ChannelTextField from '../../components/channels/ChannelTextField';
import VideoSwitch from '../../components/channels/VideoSwitch';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormContent from '../../components/common/FormContent';
import RadioListItem from '../../components/common/RadioListItem';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Section from '../../components/common/Section';
import {useMembershipOperation} from '../../hooks/channels/useMembershipOperation';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {ROUTES} from '../../navigation/routes';
import {CHANNEL_TYPES} from '../../utils/channels';
import {createId} from '../../utils/ids';

const DEFAULT_VALUES = {
  name: '',
  type: 'private',
  org: '',
  videoEnabled: false,
};

const CreateChannelScreen = ({navigation}) => {
  const [requestId] = useState(createId);
  const form = useSchemaForm(channelFormSchema, DEFAULT_VALUES);
  const {name, type: selectedType, org, videoEnabled} = form.watch();
  const [createChannel, isSaving] = useMembershipOperation('createChannel', {
    onSuccess: ({channelId}) =>
      navigation.replace(ROUTES.CHANNEL_INVITE, {channelId}),
  });

  return (
    <Screen
      header={<ScreenHeader title="New channel" />}
      footer={
        <Button
          label="Create channel"
          isLoading={isSaving}
          onPress={form.handleSubmit(fields =>
            createChannel({...fields, requestId, submittedAtMs: Date.now()}),
          )}
        />
      }>
      <FormContent isSaving={isSaving}>
        <ChannelTextField control={form.control} name="name" />
        <Section title="Who can join">
          {Object.entries(CHANNEL_TYPES).map(([type, option]) => (
            <RadioListItem
              key={type}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              isSelected={type === selectedType}
              onPress={() => form.setValue('type', type)}
            />
          ))}
        </Section>
        {selectedType === 'workplace' && (
          <ChannelTextField control={form.control} name="org" />
        )}
        <Section>
          <VideoSwitch
            value={videoEnabled}
            onChange={value => form.setValue('videoEnabled', value)}
          />
        </Section>
      </FormContent>
      <DiscardChangesDialog hasChanges={Boolean(name || org) && !isSaving} />
    </Screen>
  );
};

export default CreateChannelScreen;
