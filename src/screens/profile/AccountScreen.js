import {useState} from 'react';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import ListItem from '../../components/common/ListItem';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import ActiveSosDialog from '../../components/profile/ActiveSosDialog';
import ProviderLinkSection from '../../components/profile/ProviderLinkSection';
import {useServices} from '../../context/ServicesContext';
import {useCurrentUser} from '../../hooks/auth/useUser';
import {useDeleteAccount} from '../../hooks/profile/useAccount';
import {useSosAlert} from '../../hooks/sos/useSosAlert';

const DELETION_NOTE =
  'Your profile, posts, clips and files are erased. Channels, groups and communities that you own pass to another member, and anyone who has you as an SOS contact is told. Messages that you sent stay with their recipients.';

const AccountScreen = () => {
  const {signIn, linkedSignIn} = useServices();
  const {handle, plan} = useCurrentUser();
  const [deleteAccount, isDeleting] = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const Dialog = useSosAlert() ? ActiveSosDialog : ConfirmDialog;
  const planWarning =
    plan === 'plus'
      ? ' Cancel Plus in your app store to stop its payments.'
      : '';

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <ScrollContent>
        <Section title="Sign-in">
          <ListItem
            icon={signIn.providerName.toLowerCase()}
            title={signIn.providerName}
            subtitle={`Signed in as @${handle}`}
          />
        </Section>
        {linkedSignIn && <ProviderLinkSection />}
        <Section title="Leaving Earshot" note={DELETION_NOTE}>
          <ListItem
            icon="delete-outline"
            title="Delete account"
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        </Section>
      </ScrollContent>
      <Dialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`This erases @${handle} and can’t be undone.${planWarning}`}
        confirmLabel="Delete forever"
        isPending={isDeleting}
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default AccountScreen;
