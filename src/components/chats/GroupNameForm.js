import {groupTitleSchema} from '../../../functions/shared/chats';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import Button from '../common/Button';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import FormContent from '../common/FormContent';
import FormField from '../common/FormField';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

/** A screen that submits `{title}`. children show below the field. */
const GroupNameForm = ({
  heading,
  title = '',
  submitLabel,
  isPending,
  onSubmit,
  children,
}) => {
  const form = useSchemaForm(groupTitleSchema, {title});
  const handleSubmit = form.handleSubmit(onSubmit);
  return (
    <Screen
      header={<ScreenHeader title={heading} />}
      footer={
        <Button
          label={submitLabel}
          isLoading={isPending}
          onPress={handleSubmit}
        />
      }>
      <FormContent isSaving={isPending}>
        <FormField
          control={form.control}
          name="title"
          label="Group name"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={handleSubmit}
        />
        {children}
      </FormContent>
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !isPending} />
    </Screen>
  );
};

export default GroupNameForm;
