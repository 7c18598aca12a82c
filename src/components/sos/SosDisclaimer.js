import {StyleSheet} from 'react-native';
import AppText from '../common/AppText';

const SosDisclaimer = () => (
  <AppText
    variant="caption"
    color="secondaryText"
    isCentered
    maxFontSizeMultiplier={1.15}
    style={styles.text}>
    Delivery depends on connection, permissions and your contacts’ phones. It
    isn’t guaranteed and doesn’t replace emergency services.
  </AppText>
);

const styles = StyleSheet.create({
  text: {
    maxWidth: 300,
    marginTop: 'auto',
    alignSelf: 'center',
    fontWeight: '400',
  },
});

export default SosDisclaimer;
