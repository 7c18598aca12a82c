import ClipRow from './ClipRow';
import PendingClipRow from './PendingClipRow';

/** item is an element of the data of useClips. */
const ClipListItem = ({item, nowMs}) =>
  item.job ? (
    <PendingClipRow job={item.job} />
  ) : (
    <ClipRow clip={item} nowMs={nowMs} />
  );

export default ClipListItem;
