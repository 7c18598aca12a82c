import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import ConcentricRings from '../common/ConcentricRings';
import Icon from '../common/Icon';

/** The icon and explanation at the top of a screen about keys. */
const KeyIntroduction = ({icon, children}) => (
  <View style={styles.container}>
    {!useIsShortWindow() && (
      <ConcentricRings size={104} coreSize={60}>
        <Icon name={icon} size={30} color="onFill" />
      </ConcentricRings>
    )}
    <AppText color="secondaryText" isCentered>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.md},
});

export default KeyIntroduction;
