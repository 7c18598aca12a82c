import OperationButton from '../common/OperationButton';

const JoinCommunityButton = ({community, variant = 'primary'}) => (
  <OperationButton
    label="Join"
    aria-label={`Join ${community.name}`}
    variant={variant}
    operationName="joinCommunity"
    input={{communityId: community.id}}
  />
);

export default JoinCommunityButton;
