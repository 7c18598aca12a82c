import {useEffect, useState} from 'react';
import {channelFormSchema} from '../../../functions/shared/channels';
import {FormSavingContext} from '../../context/FormSavingContext';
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
  const {id: channelId, name, org, type, videoEnabled} = channel;
  const {showToast} = useToast();
  const form = useSchemaForm(channelFormSchema, channel);
  const {reset, formState} = form;
  const {dirtyFields} = formState;
  const isDirty = Boolean(dirtyFields.name || dirtyFields.org);
  const [isVideoRequested, setIsVideoRequested] = useState(videoEnabled);
  const [switchVideo, isSwitching] = useOperation('updateChannel');
  const [saveNames, isSaving] = useOperation('updateChannel', {
    onSuccess: (_, savedFields) => {
      reset(values => ({...values, ...savedFields}));
      showToast({message: 'Changes saved', tone: 'success'});
    },
  });

  // Another admin's change replaces a field unless it has been edited here.
  useEffect(() => {
    reset(values => ({...values, name, org}), {keepDirtyValues: true});
  }, [name, org, reset]);

  const handleSave = form.handleSubmit(values =>
    saveNames({
      channelId,
      ...(dirtyFields.name && {name: values.name}),
      ...(dirtyFields.org && {org: values.org}),
    }),
  );

  const handleVideoChange = value => {
    if (!isSwitching) {
      setIsVideoRequested(value);
      switchVideo({channelId, videoEnabled: value});
    }
  };

  return (
    <FormSavingContext value={isSaving}>
      <ChannelTextField control={form.control} name="name" />
      {type === 'workplace' && (
        <ChannelTextField control={form.control} name="org" />
      )}
      {isDirty && (
        <Button
          label="Save changes"
          isLoading={isSaving}
          onPress={handleSave}
        />
      )}
      <Section>
        <VideoSwitch
          value={isSwitching ? isVideoRequested : videoEnabled}
          onChange={handleVideoChange}
        />
      </Section>
      <DiscardChangesDialog hasChanges={isDirty && !isSaving} />
    </FormSavingContext>
  );
};

export default ChannelDetailsForm;
