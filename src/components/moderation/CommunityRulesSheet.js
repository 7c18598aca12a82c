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
    footer={
      <>
        <Button
          label="Agree and continue"
          isLoading={gate.isAccepting}
          onPress={gate.acceptRules}
        />
        <Button
          label="Not now"
          variant="text"
          isCompact
          onPress={gate.closeGate}
        />
      </>
    }
    onDismiss={gate.closeGate}>
    <CommunityRuleList />
    <View style={styles.note}>
      <Footnote>{RULES_ENFORCEMENT_NOTE}</Footnote>
    </View>
  </BottomSheet>
);

const styles = StyleSheet.create({
  note: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});

export default CommunityRulesSheet;
