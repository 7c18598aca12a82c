import {useState} from 'react';
import {updateProfileSchema} from '../../../functions/shared/users';
import {pickAvatar, saveProfile} from '../../store/profile/profileThunks';
import {useCurrentUser} from '../auth/useUser';
import {useAction} from '../common/useAction';
import {useSchemaForm} from '../common/useSchemaForm';

export const useProfileEditor = ({onSaved}) => {
  const user = useCurrentUser();
  const [avatar, setAvatar] = useState(undefined);
  const form = useSchemaForm(updateProfileSchema, {
    displayName: user.displayName,
  });
  const [chooseAvatar] = useAction(pickAvatar, {
    onSuccess: photo => photo && setAvatar(photo),
  });
  const [submitProfile, isSaving] = useAction(saveProfile, {
    onSuccess: onSaved,
  });

  return {
    form,
    avatarUri: avatar === undefined ? user.avatarUrl : avatar?.uri,
    hasChanges: form.formState.isDirty || avatar !== undefined,
    isSaving,
    chooseAvatar,
    removeAvatar: () => setAvatar(null),
    submitForm: form.handleSubmit(values => submitProfile({...values, avatar})),
  };
};
