import {useState} from 'react';
import {formatCount} from '../../utils/format';
import Banner from '../common/Banner';

const FeedSummaryCard = ({summary: {postCount, authorCount}}) => {
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <Banner
      icon="history"
      title="Since you were here"
      message={`${formatCount(postCount, 'new post')} from ${formatCount(authorCount, 'person', 'people')}`}
      onDismiss={() => setIsDismissed(true)}
    />
  );
};

export default FeedSummaryCard;
