import {useJoinedChannels} from '../../hooks/channels/useChannels';
import Banner from '../common/Banner';
import Section from '../common/Section';
import SwitchListItem from '../common/SwitchListItem';

const NOTICES = {
  user: 'Reporting also blocks this person, which ends follows and SOS alerts between you.',
  community: 'Reporting also hides this community and ends any membership.',
};

/** States what else a report of targetType does, or lets the user choose it. */
const ReportConsequence = ({targetType, targetId, form}) => {
  const {data: joinedChannels = []} = useJoinedChannels();
  const getSwitchProps = name => ({
    value: form.watch(name),
    onChange: value => form.setValue(name, value),
  });

  if (NOTICES[targetType]) {
    return <Banner message={NOTICES[targetType]} />;
  }
  if (targetType === 'channel') {
    return (
      joinedChannels.some(({id}) => id === targetId) && (
        <Section>
          <SwitchListItem
            title="Also leave this channel"
            subtitle="You stop seeing and hearing it"
            {...getSwitchProps('shouldLeaveChannel')}
          />
        </Section>
      )
    );
  }
  return (
    <Section>
      <SwitchListItem
        title={`Also block the ${targetType === 'stream' ? 'host' : 'author'}`}
        subtitle="Ends follows and SOS alerts too"
        {...getSwitchProps('shouldBlockAuthor')}
      />
    </Section>
  );
};

export default ReportConsequence;
