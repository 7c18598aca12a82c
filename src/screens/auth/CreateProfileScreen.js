import {StyleSheet, View} from 'react-native';
import {createProfileSchema} from '../../../functions/shared/users';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import FormContent from '../../components/common/FormContent';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import {useSignOut} from '../../hooks/auth/useAuthActions';
import {useUserId} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';

const CreateProfileScreen = () => {
  const userId = useUserId();
  const isShortWindow = useIsShortWindow();
  const [signOut] = useSignOut();
  const form = useSchemaForm(createProfileSchema, {
    displayName: '',
    handle: '',
  });
  const [createProfile, isSaving] = useOperation('createProfile', {
    onError: error => {
      const isHandleTaken = error.code === 'handle-taken';
      if (isHandleTaken) {
        form.setError('handle', {message: getErrorMessage(error)});
      }
      return isHandleTaken;
    },
  });
  const handleSubmit = form.handleSubmit(createProfile);

  return (
    <Screen
      footer={
        <Button label="Continue" isLoading={isSaving} onPress={handleSubmit} />
      }>
      <FormContent isSaving={isSaving}>
        <View style={styles.introduction}>
          {!isShortWindow && (
            <Avatar
              colorKey={userId}
              name={form.watch('displayName')}
              size={88}
            />
          )}
          <AppText role="heading" variant="title" isCentered>
            Set up your profile
          </AppText>
          <AppText color="secondaryText" isCentered>
            This is how people see and find you.
          </AppText>
        </View>
        <FormField
          control={form.control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <FormField
          control={form.control}
          name="handle"
          label="Handle"
          icon="at"
          hint="3 to 20 letters, digits or underscores. You can’t change it later."
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={handleSubmit}
        />
        <Button label="Use another account" variant="text" onPress={signOut} />
      </FormContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});

export default CreateProfileScreen;
