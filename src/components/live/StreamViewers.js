import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_VIEWER_COUNT} from '../../../functions/shared/live';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import Badge from '../common/Badge';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import EmptyState from '../common/EmptyState';
import SpringPressable from '../common/SpringPressable';
import UserListItem from '../common/UserListItem';

/** The viewer count, which opens the list from which the host removes viewers. */
const StreamViewers = ({stream: {id: streamId, hostId, viewerIds}}) => {
  const isHost = hostId === useUserId();
  const [isListVisible, setIsListVisible] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedUser = useUser(selectedId);
  const [removeViewer, isRemoving] = useOperation('removeStreamViewer', {
    onSuccess: () => setSelectedId(null),
  });

  const renderViewer = viewerId => (
    <UserListItem
      key={viewerId}
      userId={viewerId}
      action={
        isHost && (
          <Button
            label="Remove"
            variant="secondary"
            isCompact
            onPress={() => {
              setIsListVisible(false);
              setSelectedId(viewerId);
            }}
          />
        )
      }
    />
  );

  return (
    <>
      <SpringPressable
        onPress={() => setIsListVisible(true)}
        style={styles.button}>
        <Badge
          icon="eye-outline"
          text={`${viewerIds.length} watching`}
          fill="scrim"
          style={styles.badge}
        />
      </SpringPressable>
      <BottomSheet
        isVisible={isListVisible}
        title={`Viewers (${viewerIds.length} of ${MAX_VIEWER_COUNT})`}
        onDismiss={() => setIsListVisible(false)}>
        {viewerIds.map(renderViewer)}
        {viewerIds.length === 0 && (
          <EmptyState icon="eye-outline" message="No one is watching yet." />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={selectedId !== null}
        title={`Remove ${selectedUser.displayName}?`}
        message="They can’t come back to this stream, and their messages are deleted."
        confirmLabel="Remove viewer"
        isPending={isRemoving}
        onConfirm={() => removeViewer({streamId, viewerId: selectedId})}
        onCancel={() => setSelectedId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  badge: {gap: spacing.xs},
});

export default memo(StreamViewers);
