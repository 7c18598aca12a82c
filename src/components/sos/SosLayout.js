import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenEmergencyDialer} from '../../hooks/sos/useSosAlert';
import {spacing} from '../../theme/tokens';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SosDisclaimer from './SosDisclaimer';

const DOUBLE_TAP_WINDOW_MS = 500;

/** Keeps action, the emergency dialer and the disclaimer below the content. */
const SosLayout = ({action, hasBackButton = true, children}) => {
  const navigation = useNavigation();
  const [openEmergencyDialer] = useOpenEmergencyDialer();
  const [isFooterLocked, setIsFooterLocked] = useState(true);

  // The footer appears under the SOS button, where a second tap would hit Cancel.
  useEffect(() => {
    const timer = setTimeout(
      () => setIsFooterLocked(false),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const footer = (
    <View style={[styles.footer, isFooterLocked && styles.lockedFooter]}>
      {action}
      <Button
        label="Call emergency services"
        icon="phone"
        variant="secondary"
        onPress={openEmergencyDialer}
        style={styles.dialerButton}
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
          variant="secondary"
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
    left: spacing.sm,
    zIndex: 1,
  },
  content: {gap: spacing.md, paddingBottom: spacing.xs},
  dialerButton: {paddingHorizontal: spacing.sm},
  footer: {gap: spacing.sm},
  lockedFooter: {pointerEvents: 'box-only'},
});

export default SosLayout;
