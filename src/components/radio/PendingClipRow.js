import {memo, useState} from 'react';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useClipJobActions} from '../../hooks/radio/useClips';
import ActionSheet from '../common/ActionSheet';
import ClipRowLayout from './ClipRowLayout';

/** A clip that is still in the outbox. */
const PendingClipRow = ({job}) => {
  const {isOnline} = useConnectivity();
  const {retryClip, discardClip} = useClipJobActions(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFailed = job.status === 'failed';
  const isDelayed = job.error !== null || !isOnline;
  const delayText = hasFailed ? 'Not sent' : 'Not sent yet';
  const subtitle = isDelayed ? delayText : 'Sending…';

  return (
    <>
      <ClipRowLayout
        aria-label={`Your clip, ${subtitle}`}
        icon={isDelayed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        title="You"
        subtitle={subtitle}
        subtitleColor={isDelayed ? 'warning' : 'secondaryText'}
        clip={job.payload}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={
          hasFailed
            ? 'This clip couldn’t be sent'
            : 'This clip will be sent as soon as possible'
        }
        onDismiss={() => setIsSheetOpen(false)}
        actions={[
          {icon: 'refresh', title: 'Try now', onPress: retryClip},
          {
            icon: 'delete-outline',
            title: 'Discard clip',
            isDestructive: true,
            onPress: discardClip,
          },
        ]}
      />
    </>
  );
};

export default memo(PendingClipRow);
