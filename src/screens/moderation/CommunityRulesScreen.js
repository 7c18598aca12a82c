import AppText from '../../components/common/AppText';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import CommunityRuleList from '../../components/moderation/CommunityRuleList';
import {RULES_ENFORCEMENT_NOTE} from '../../utils/moderationLabels';

const CommunityRulesScreen = () => (
  <Screen header={<ScreenHeader title="Community rules" />}>
    <ScrollContent>
      <AppText color="secondaryText">
        These rules apply to everything you share on Earshot. If you see
        something that breaks them, report it from its menu.
      </AppText>
      <Section note={RULES_ENFORCEMENT_NOTE}>
        <CommunityRuleList />
      </Section>
    </ScrollContent>
  </Screen>
);

export default CommunityRulesScreen;
