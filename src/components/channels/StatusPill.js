import {StyleSheet, View} from 'react-native';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useColors} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';

const getAppearance = ({isOnline, isConnected}, isRadioOn) => {
  if (!isConnected) {
    const text = isOnline ? 'Connecting' : 'Offline';
    return {text, dot: 'warning', fill: 'warningContainer'};
  }
  return isRadioOn
    ? {text: 'Connected', dot: 'receiving', fill: 'primaryContainer'}
    : {text: 'Radio off', dot: 'secondaryText', fill: 'control'};
};

const StatusPill = ({isRadioOn}) => {
  const colors = useColors();
  const {text, dot, fill} = getAppearance(useConnectivity(), isRadioOn);
  return (
    <View style={[styles.pill, {backgroundColor: colors[fill]}]}>
      <View style={[styles.dot, {backgroundColor: colors[dot]}]} />
      <AppText variant="caption" maxFontSizeMultiplier={1.15}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  dot: {width: 8, height: 8, borderRadius: radii.full},
});

export default StatusPill;
