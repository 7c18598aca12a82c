import {useProviderLink} from '../../hooks/profile/useAccount';
import Button from '../common/Button';
import ListItem from '../common/ListItem';
import Section from '../common/Section';

const ProviderLinkSection = () => {
  const {isLinked, linkAccount, isLinking} = useProviderLink();
  return (
    <Section
      title="Moving to Android"
      note="Android phones sign in with Google. Link it here to keep this account when you switch.">
      <ListItem
        icon="google"
        title="Google"
        subtitle={isLinked ? 'Linked' : 'Not linked'}
        action={
          !isLinked && (
            <Button
              label="Link"
              variant="tonal"
              isCompact
              isLoading={isLinking}
              onPress={linkAccount}
            />
          )
        }
      />
    </Section>
  );
};

export default ProviderLinkSection;
