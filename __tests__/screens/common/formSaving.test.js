import {act, fireEventAsync, screen} from '@testing-library/react-native';
import ChannelDetailsForm from '../../../src/components/channels/ChannelDetailsForm';
import GroupNameForm from '../../../src/components/chats/GroupNameForm';
import StreamForm from '../../../src/components/live/StreamForm';
import ProProfileForm from '../../../src/components/neighborhood/ProProfileForm';
import {useOperation} from '../../../src/hooks/common/useAction';
import CreateProfileScreen from '../../../src/screens/auth/CreateProfileScreen';
import CreateChannelScreen from '../../../src/screens/channels/CreateChannelScreen';
import CommunityEditorScreen from '../../../src/screens/communities/CommunityEditorScreen';
import ComposePostScreen from '../../../src/screens/feed/ComposePostScreen';
import EditProfileScreen from '../../../src/screens/profile/EditProfileScreen';
import SosAddPhoneScreen from '../../../src/screens/sos/SosAddPhoneScreen';
import {createPostFixture} from '../../support/feedScreens';
import {pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

const CHANNEL = {
  id: 'crew',
  name: 'Crew',
  org: '',
  type: 'private',
  videoEnabled: false,
};
const STREAM = {id: 'stream', scheduledAt: Date.now() + 3600000};
const PRO_PROFILE = {category: 'other', skills: []};

const GroupRenameForm = () => {
  const [renameGroup, isPending] = useOperation('renameGroup');
  return (
    <GroupNameForm
      submitLabel="Save"
      isPending={isPending}
      onSubmit={renameGroup}
    />
  );
};

const FORMS = {
  createProfile: {
    Screen: CreateProfileScreen,
    label: 'Name',
    submitLabel: 'Continue',
    fillRequiredFields: () =>
      fireEventAsync.changeText(screen.getByLabelText('Handle'), 'alex'),
  },
  updateProfile: {
    Screen: EditProfileScreen,
    label: 'Name',
    submitLabel: 'Save',
  },
  createChannel: {
    Screen: CreateChannelScreen,
    label: 'Channel name',
    submitLabel: 'Create channel',
  },
  updateChannel: {
    Screen: () => <ChannelDetailsForm channel={CHANNEL} />,
    label: 'Channel name',
    submitLabel: 'Save changes',
  },
  renameGroup: {
    Screen: GroupRenameForm,
    label: 'Group name',
    submitLabel: 'Save',
  },
  updatePost: {
    Screen: ComposePostScreen,
    params: {editedPost: createPostFixture()},
    label: 'Post text',
    submitLabel: 'Save',
  },
  createCommunity: {
    Screen: CommunityEditorScreen,
    label: 'Name',
    submitLabel: 'Create community',
  },
  updateStream: {
    Screen: () => <StreamForm stream={STREAM} />,
    label: 'Title',
    submitLabel: 'Save changes',
  },
  saveProProfile: {
    Screen: () => <ProProfileForm profile={PRO_PROFILE} />,
    label: 'Headline',
    submitLabel: 'Save',
  },
  addPhoneContact: {
    Screen: SosAddPhoneScreen,
    params: {phoneNumber: '+14155550123'},
    label: 'Name',
    submitLabel: 'Save and send code',
    fillRequiredFields: () => pressControl(/They agreed/, 'checkbox'),
  },
};

/** Returns the function that makes each pending request time out. */
const submitForm = async form => {
  const rejectFunctions = [];
  await renderScreen(form.Screen, {
    params: form.params,
    repositories: {
      callOperation: () =>
        new Promise((_, reject) => rejectFunctions.push(reject)),
      users: {subscribeToUser: emitValue({...TEST_USER, rulesAcceptedAt: 1})},
    },
  });
  await form.fillRequiredFields?.();
  await fireEventAsync.changeText(screen.getByLabelText(form.label), 'Edited');
  await pressControl(form.submitLabel);
  return () =>
    act(async () =>
      rejectFunctions.forEach(reject => reject({code: 'timeout'})),
    );
};

describe.each(Object.entries(FORMS))('the field of the form %s', (_, form) => {
  test('is read-only during a save', async () => {
    await submitForm(form);

    expect(screen.getByLabelText(form.label)).toHaveProp('readOnly', true);
  });

  test('is editable after a failed save', async () => {
    const failRequests = await submitForm(form);

    await failRequests();

    expect(screen.getByLabelText(form.label)).toHaveProp('readOnly', false);
  });
});
