import {useState} from 'react';
import {getConcealmentReason} from '../../utils/mediaConcealment';

/** Tracks which blurred media items the user has tapped to reveal. */
export const useMediaConcealment = ({
  isOwn,
  freshness,
  initialRevealedUrls = [],
}) => {
  const [revealedUrls, setRevealedUrls] = useState(initialRevealedUrls);
  return {
    revealedUrls,
    getReason: item =>
      revealedUrls.includes(item.url)
        ? null
        : getConcealmentReason(item, {isOwn, freshness}),
    revealItem: ({url}) => setRevealedUrls([...revealedUrls, url]),
  };
};
