import {StyleSheet, View} from 'react-native';
import {useCommunity} from '../../hooks/communities/useCommunities';
import {spacing} from '../../theme/tokens';
import {AUDIENCES} from '../../utils/streamLabels';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const AudienceLabel = ({stream, hostName}) => {
  const {icon, label} = AUDIENCES[stream.audience];
  const {data: community} = useCommunity(stream.communityId);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color="secondaryText" />
      <AppText
        variant="metadata"
        color="secondaryText"
        numberOfLines={1}
        style={styles.text}>
        {[community?.name ?? label, hostName].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flexShrink: 1},
});

export default AudienceLabel;
