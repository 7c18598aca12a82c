import {groupTitleSchema} from '../../../functions/shared/chats';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import Button from '../common/Button';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import FormField from '../common/FormField';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ScrollContent from '../common/ScrollContent';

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
      <ScrollContent>
        <FormField
          control={form.control}
          name="title"
          label="Group name"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={handleSubmit}
        />
        {children}
      </ScrollContent>
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !isPending} />
    </Screen>
  );
};

export default GroupNameForm;
