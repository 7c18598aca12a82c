import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import * as v from 'valibot';
import {
  channelCodeSchema,
  inviteCodeSchema,
} from '../../../functions/shared/channels';
import ChannelCard from '../../components/channels/ChannelCard';
import JoinChannelButton from '../../components/channels/JoinChannelButton';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import {useOperation} from '../../hooks/common/useAction';
import {useEffectEvent} from '../../hooks/common/useEffectEvent';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {getErrorMessage} from '../../utils/errorMessages';

const FIELD_ERROR_CODES = [
  'invite-code-unknown',
  'banned-from-channel',
  'rate-limited',
];

/** Looks up a typed or linked code, and joins only after a confirmation. */
const JoinChannelScreen = ({route}) => {
  const linkedCode = route.params?.code;
  const form = useSchemaForm(channelCodeSchema, {code: linkedCode ?? ''});
  const [preview, setPreview] = useState(null);
  const [previewChannel, isSearching] = useOperation('previewChannel', {
    onSuccess: (channel, {code}) => {
      Keyboard.dismiss();
      setPreview({channel, code});
    },
    onError: error => {
      const isFieldError = FIELD_ERROR_CODES.includes(error.code);
      if (isFieldError) {
        form.setError('code', {message: getErrorMessage(error)});
      }
      return isFieldError;
    },
  });
  const handleSubmit = form.handleSubmit(previewChannel);
  const {output: enteredCode} = v.safeParse(
    inviteCodeSchema,
    form.watch('code'),
  );
  const hasPreview = preview?.code === enteredCode;

  const submitLinkedCode = useEffectEvent(() => handleSubmit());
  useEffect(() => {
    if (linkedCode) {
      submitLinkedCode();
    }
  }, [linkedCode]);

  return (
    <Screen
      header={<ScreenHeader title="Join a channel" />}
      footer={
        hasPreview ? (
          <JoinChannelButton channel={preview.channel} code={preview.code} />
        ) : (
          <Button
            label="Find channel"
            isLoading={isSearching}
            onPress={handleSubmit}
          />
        )
      }>
      <ScrollContent>
        <FormField
          control={form.control}
          name="code"
          label="Invite code"
          icon="key-outline"
          hint="Type the 8-character code, or paste an invite link."
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={handleSubmit}
        />
        {hasPreview && (
          <ChannelCard channel={preview.channel}>
            <AppText color="secondaryText">
              Members see your name and handle, and can hear and replay what you
              say here.
            </AppText>
          </ChannelCard>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default JoinChannelScreen;
