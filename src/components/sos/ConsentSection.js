import {useState} from 'react';
import {useSosInvitations} from '../../hooks/sos/useSosContacts';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import ConsentRow from './ConsentRow';

const COLLAPSED_ROW_COUNT = 4;

const ConsentSection = () => {
  const invitations = useSosInvitations('verified');
  const [maxCount, setMaxCount] = useState(COLLAPSED_ROW_COUNT);
  return invitations.length === 0 ? null : (
    <Section title="You get SOS alerts from">
      {invitations.slice(0, maxCount).map(invitation => (
        <ConsentRow key={invitation.id} invitation={invitation} />
      ))}
      {invitations.length > maxCount && (
        <ListItem
          icon="chevron-down"
          title={`Show all ${invitations.length}`}
          onPress={() => setMaxCount(Infinity)}
        />
      )}
    </Section>
  );
};

export default ConsentSection;
