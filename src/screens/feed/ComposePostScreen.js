import {StyleSheet} from 'react-native';
import {createPostFormSchema} from '../../../functions/shared/feed';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormContent from '../../components/common/FormContent';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import AttachmentBar from '../../components/feed/AttachmentBar';
import DraftMedia from '../../components/feed/DraftMedia';
import PostAudience from '../../components/feed/PostAudience';
import PostMedia from '../../components/feed/PostMedia';
import SensitiveSwitch from '../../components/feed/SensitiveSwitch';
import CommunityRulesSheet from '../../components/moderation/CommunityRulesSheet';
import {useDraftForm} from '../../hooks/common/useDraftForm';
import {useDraftMedia} from '../../hooks/feed/useDraftMedia';
import {usePostSubmission} from '../../hooks/feed/usePublishing';
import {spacing} from '../../theme/tokens';

/** The route has `{scope, communityId, location}`, or `{editedPost}`. */
const ComposePostScreen = ({route}) => {
  const {editedPost, ...destination} = route.params;
  const {scope, communityId} = editedPost ?? destination;
  const draftKey = editedPost
    ? `post/${editedPost.id}`
    : `newPost/${communityId ?? scope}`;
  const draft = useDraftMedia(`${draftKey}/media`);
  const media = editedPost?.media ?? draft.media;
  const hasMedia = media.length > 0;
  const {isSensitive, setIsSensitive} = draft;
  const [form, clearText] = useDraftForm(
    draftKey,
    createPostFormSchema(hasMedia),
    {
      text: editedPost?.text ?? '',
    },
  );
  const clearDraft = () => {
    clearText();
    draft.clearDraft();
  };
  const {submitDraft, isSubmitting, rulesGate} = usePostSubmission(
    destination,
    editedPost,
    clearDraft,
  );
  const hasChanges =
    form.formState.isDirty ||
    (hasMedia && isSensitive) ||
    draft.media.length > 0 ||
    draft.recorder.isRecording;

  const handleSubmit = form.handleSubmit(({text}) =>
    submitDraft({text, media, isSensitive}),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={editedPost ? 'Edit post' : 'New post'}>
          <Button
            label={editedPost ? 'Save' : 'Post'}
            isCompact
            isDisabled={draft.isBusy}
            isLoading={isSubmitting}
            onPress={handleSubmit}
            style={styles.submitButton}
          />
        </ScreenHeader>
      }
      footer={
        !editedPost && (
          <AttachmentBar
            draft={draft}
            allowsPhotosOnly={scope === 'neighborhood'}
          />
        )
      }>
      <FormContent isSaving={isSubmitting}>
        <PostAudience scope={scope} communityId={communityId} />
        <FormField
          control={form.control}
          name="text"
          label="Post text"
          placeholder="What’s happening?"
          multiline
          autoFocus
        />
        {hasMedia && editedPost && <PostMedia media={media} isOwn />}
        {hasMedia && !editedPost && (
          <DraftMedia
            media={media}

            onRemove={draft.removeItem}
          />
        )}
        {media.some(item => !item.sensitive) && (
          <SensitiveSwitch value={isSensitive} onChange={setIsSensitive} />
        )}
      </FormContent>
      <CommunityRulesSheet gate={rulesGate} />
      <DiscardChangesDialog
        hasChanges={hasChanges && !isSubmitting}
        onDiscard={clearDraft}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  submitButton: {marginRight: spacing.md, paddingHorizontal: spacing.xl},
});

export default ComposePostScreen;
