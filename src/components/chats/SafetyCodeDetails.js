import {useUser} from '../../hooks/auth/useUser';
import {useSafetyCode} from '../../hooks/chats/useSafetyCode';
import {getFirstName} from '../../utils/names';
import EmptyState from '../common/EmptyState';
import ScrollContent from '../common/ScrollContent';
import Section from '../common/Section';
import SwitchListItem from '../common/SwitchListItem';
import CodeCard from './CodeCard';
import KeyIntroduction from './KeyIntroduction';

const SafetyCodeDetails = ({chat, memberId}) => {
  const name = getFirstName(useUser(memberId).displayName);
  const {digitGroups, isVerified, setVerified} = useSafetyCode(chat, memberId);
  if (!digitGroups) {
    return (
      <EmptyState
        icon="shield-key-outline"
        message="The code appears once you have both set up chats on your phones."
      />
    );
  }
  return (
    <ScrollContent>
      <KeyIntroduction icon="shield-key">
        Compare these numbers with {name}, in person or on a call. If they
        match, no one else can read what you send each other.
      </KeyIntroduction>
      <CodeCard label="Safety code" groups={digitGroups} />
      <Section note="Earshot warns you if a verified code changes.">
        <SwitchListItem
          icon="shield-check-outline"
          title="Mark as verified"
          value={isVerified}
          onChange={setVerified}
        />
      </Section>
    </ScrollContent>
  );
};

export default SafetyCodeDetails;
