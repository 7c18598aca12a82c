import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormContent from '../../components/common/FormContent';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import {useCurrentUser} from '../../hooks/auth/useUser';
import {useProfileEditor} from '../../hooks/profile/useProfileEditor';
import {spacing} from '../../theme/tokens';

const EditProfileScreen = ({navigation}) => {
  const user = useCurrentUser();
  const editor = useProfileEditor({onSaved: () => navigation.goBack()});

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" />}
      footer={
        <Button
          label="Save"
          isLoading={editor.isSaving}
          onPress={editor.submitForm}
        />
      }>
      <FormContent isSaving={editor.isSaving}>
        <View style={styles.avatar}>
          <Avatar
            colorKey={user.id}
            name={editor.form.watch('displayName')}
            imageUrl={editor.avatarUri}
            size={112}
          />
          <View style={styles.avatarActions}>
            <Button
              label={editor.avatarUri ? 'Change photo' : 'Add photo'}
              icon="camera-outline"
              variant="tonal"
              isCompact
              onPress={editor.chooseAvatar}
            />
            {editor.avatarUri ? (
              <Button
                label="Remove"
                variant="dangerText"
                isCompact
                onPress={editor.removeAvatar}
              />
            ) : null}
          </View>
        </View>
        <FormField
          control={editor.form.control}
          name="displayName"
          label="Name"
          hint={`Your handle stays @${user.handle}.`}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={editor.submitForm}
        />
      </FormContent>
      <DiscardChangesDialog
        hasChanges={editor.hasChanges && !editor.isSaving}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg},
  avatarActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default EditProfileScreen;
