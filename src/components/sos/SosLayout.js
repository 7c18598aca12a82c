import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useOpenEmergencyDialer} from '../../hooks/sos/useSosAlert';
import {spacing} from '../../theme/tokens';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SosDisclaimer from './SosDisclaimer';

/** Keeps action, the emergency dialer and the disclaimer below the content. */
const SosLayout = ({action, hasBackButton = true, children}) => {
  const navigation = useNavigation();
  const [openEmergencyDialer] = useOpenEmergencyDialer();
  const footer = (
    <View style={styles.footer}>
      {action}
      <Button
        label="Call emergency services"
        icon="phone"
        variant="secondary"
        onPress={openEmergencyDialer}
      />
      <SosDisclaimer />
    </View>
  );

  return (
    <Screen footer={footer} hasOfflineBanner={false}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <ScrollContent contentContainerStyle={styles.content}>
        {children}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  backButton: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    zIndex: 1,
  },
  content: {gap: spacing.md, paddingBottom: spacing.xs},
  footer: {gap: spacing.sm},
});

export default SosLayout;
