import {isSosRecipient} from '../../../functions/shared/sos';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import AddContactSection from '../../components/sos/AddContactSection';
import ConsentSection from '../../components/sos/ConsentSection';
import ContactCard from '../../components/sos/ContactCard';
import InvitationCard from '../../components/sos/InvitationCard';
import SetupStatus from '../../components/sos/SetupStatus';
import SosDisclaimer from '../../components/sos/SosDisclaimer';
import TestAlertSection from '../../components/sos/TestAlertSection';
import {
  useSosContacts,
  useSosInvitations,
} from '../../hooks/sos/useSosContacts';

const SosSetupScreen = () => {
  const {data: contacts, error, retry} = useSosContacts();
  const openInvitations = useSosInvitations('pending');

  const renderContacts = () => {
    if (!contacts) {
      return error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Skeleton rowCount={3} cardHeight={120} />
      );
    }
    return (
      <>
        <SetupStatus contacts={contacts} />
        {contacts.map(contact => (
          <ContactCard key={contact.id} contact={contact} />
        ))}
        <AddContactSection contactCount={contacts.length} />
        {contacts.some(isSosRecipient) && <TestAlertSection />}
      </>
    );
  };

  return (
    <Screen
      header={<ScreenHeader title="SOS setup" subtitle="Free on every plan" />}>
      <ScrollContent>
        {openInvitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        {renderContacts()}
        <ConsentSection />
        <SosDisclaimer />
      </ScrollContent>
    </Screen>
  );
};

export default SosSetupScreen;
