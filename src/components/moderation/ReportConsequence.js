import {StyleSheet} from 'react-native';
import {useJoinedChannels} from '../../hooks/channels/useChannels';
import {spacing} from '../../theme/tokens';
import Banner from '../common/Banner';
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
    return <Banner message={NOTICES[targetType]} style={styles.notice} />;
  }
  if (targetType === 'channel') {
    return (
      joinedChannels.some(({id}) => id === targetId) && (
        <SwitchListItem
          title="Also leave this channel"
          subtitle="You stop seeing and hearing it"
          {...getSwitchProps('shouldLeaveChannel')}
        />
      )
    );
  }
  return (
    <SwitchListItem
      title={`Also block the ${targetType === 'stream' ? 'host' : 'author'}`}
      subtitle="Ends follows and SOS alerts too"
      {...getSwitchProps('shouldBlockAuthor')}
    />
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
});

export default ReportConsequence;
