import {useEffect, useEffectEvent, useState} from 'react';
import {channelFormSchema} from '../../../functions/shared/channels';
import {useOperation} from '../../hooks/common/useAction';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {useToast} from '../../hooks/common/useToast';
import Button from '../common/Button';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import Section from '../common/Section';
import ChannelTextField from './ChannelTextField';
import VideoSwitch from './VideoSwitch';

/** The admin's controls. The names need a save, and video applies at once. */
const ChannelDetailsForm = ({channel}) => {
  const {id: channelId, type, videoEnabled} = channel;
  const {showToast} = useToast();
  const form = useSchemaForm(channelFormSchema, channel);
  const {isDirty} = form.formState;
  const [isVideoRequested, setIsVideoRequested] = useState(videoEnabled);
  const [switchVideo, isSwitching] = useOperation('updateChannel');
  const [saveNames, isSaving] = useOperation('updateChannel', {
    onSuccess: (_, {name, org}) => {
      form.reset({...channel, name, org});
      showToast({message: 'Changes saved', tone: 'success'});
    },
  });

  // Otherwise a later save would undo another admin's rename.
  const resetIfUnedited = useEffectEvent(() => !isDirty && form.reset(channel));
  useEffect(() => {
    resetIfUnedited();
  }, [channel.name, channel.org]);

  const handleVideoChange = value => {
    if (!isSwitching) {
      setIsVideoRequested(value);
      switchVideo({channelId, videoEnabled: value});
    }
  };

  return (
    <>
      <ChannelTextField control={form.control} name="name" />
      {type === 'workplace' && (
        <ChannelTextField control={form.control} name="org" />
      )}
      {isDirty && (
        <Button
          label="Save changes"
          isLoading={isSaving}
          onPress={form.handleSubmit(({name, org}) =>
            saveNames({channelId, name, org}),
          )}
        />
      )}
      <Section>
        <VideoSwitch
          value={isSwitching ? isVideoRequested : videoEnabled}
          onChange={handleVideoChange}
        />
      </Section>
      <DiscardChangesDialog hasChanges={isDirty && !isSaving} />
    </>
  );
};

export default ChannelDetailsForm;
