import {useOperation} from '../../hooks/common/useAction';
import Button from '../common/Button';

const JoinCommunityButton = ({community, ...props}) => {
  const [joinCommunity, isPending] = useOperation('joinCommunity');
  return (
    <Button
      label="Join"
      aria-label={`Join ${community.name}`}
      isCompact
      isLoading={isPending}
      onPress={() => joinCommunity({communityId: community.id})}
      {...props}
    />
  );
};

export default JoinCommunityButton;
