import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {RULES_ENFORCEMENT_NOTE} from '../../utils/moderationLabels';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import Footnote from '../common/Footnote';
import CommunityRuleList from './CommunityRuleList';

/** gate is the result of useRulesGate. */
const CommunityRulesSheet = ({gate}) => (
  <BottomSheet
    isVisible={gate.isOpen}
    title="Community rules"
    onDismiss={gate.closeGate}>
    <CommunityRuleList />
    <View style={styles.footer}>
      <Footnote>{RULES_ENFORCEMENT_NOTE}</Footnote>
      <Button
        label="Agree and continue"
        isLoading={gate.isAccepting}
        onPress={gate.acceptRules}
        style={styles.acceptButton}
      />
      <Button
        label="Not now"
        variant="text"
        isCompact
        onPress={gate.closeGate}
      />
    </View>
  </BottomSheet>
);

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  acceptButton: {marginTop: spacing.lg, marginBottom: spacing.xs},
});

export default CommunityRulesSheet;
