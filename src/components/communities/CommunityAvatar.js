import Avatar from '../common/Avatar';

const CommunityAvatar = ({communityId, size}) => (
  <Avatar colorKey={communityId} icon="account-group" size={size} />
);

export default CommunityAvatar;
