import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useRadioControls} from '../../hooks/radio/useRadioControls';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import ActionTile from '../common/ActionTile';

const ChannelListControls = ({hasChannels, style}) => {
  const navigation = useNavigation();
  const {isAllMuted, setAllMuted} = useRadioControls();
  return (
    <View style={[styles.row, style]}>
      <ActionTile
        icon="plus"
        label="Create"
        onPress={() => navigation.navigate(ROUTES.CREATE_CHANNEL)}
      />
      <ActionTile
        icon="key-outline"
        label="Join with code"
        onPress={() => navigation.navigate(ROUTES.JOIN_CHANNEL)}
        style={styles.wideTile}
      />
      {hasChannels && (
        <ActionTile
          icon="volume-off"
          label="Mute all"
          isSelected={isAllMuted}
          onPress={() => setAllMuted(!isAllMuted)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  wideTile: {minWidth: 104},
});

export default ChannelListControls;
