import {useState} from 'react';
import {useController} from 'react-hook-form';
import {
  useCommunity,
  useJoinedCommunities,
} from '../../hooks/communities/useCommunities';
import {AUDIENCES} from '../../utils/streamLabels';
import BottomSheet from '../common/BottomSheet';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import RadioListItem from '../common/RadioListItem';
import Section from '../common/Section';
import Skeleton from '../common/Skeleton';
import CommunityOption from './CommunityOption';

const AudienceField = ({control}) => {
  const {field: audience} = useController({control, name: 'audience'});
  const {field: communityId} = useController({control, name: 'communityId'});
  const {data: community} = useCommunity(communityId.value);
  const {data: memberships, error, retry} = useJoinedCommunities();
  const [isChoosing, setIsChoosing] = useState(false);

  const handleSelect = (value, selectedCommunityId = null) => {
    audience.onChange(value);
    communityId.onChange(selectedCommunityId);
    setIsChoosing(false);
  };

  const renderCommunities = () => {
    if (!memberships) {
      return error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Skeleton rowCount={2} />
      );
    }
    if (memberships.length === 0) {
      return (
        <EmptyState
          icon={AUDIENCES.community.icon}
          message="Join a community to stream to its members."
        />
      );
    }
    return memberships.map(({id}) => (
      <CommunityOption
        key={id}
        communityId={id}
        isSelected={id === communityId.value}
        onPress={() => handleSelect('community', id)}
      />
    ));
  };

  return (
    <Section title="Who can watch">
      {Object.entries(AUDIENCES).map(([value, {icon, label, description}]) => (
        <RadioListItem
          key={value}
          icon={icon}
          title={label}
          subtitle={(value === 'community' && community?.name) || description}
          isSelected={value === audience.value}
          onPress={() =>
            value === 'community' ? setIsChoosing(true) : handleSelect(value)
          }
        />
      ))}
      <BottomSheet
        isVisible={isChoosing}
        title="Choose a community"
        onDismiss={() => setIsChoosing(false)}>
        {renderCommunities()}
      </BottomSheet>
    </Section>
  );
};

export default AudienceField;
