import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import ProProfileForm from '../../components/neighborhood/ProProfileForm';
import {useUserId} from '../../hooks/auth/useUser';
import {useProProfile} from '../../hooks/neighborhood/useProProfiles';

const ProProfileEditorScreen = ({navigation}) => {
  const {data: profile, error, retry} = useProProfile(useUserId());
  const header = <ScreenHeader title="My professional profile" />;

  return profile === undefined ? (
    <Screen header={header}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <ScrollContent>
          <Skeleton rowCount={4} cardHeight={88} />
        </ScrollContent>
      )}
    </Screen>
  ) : (
    <ProProfileForm
      header={header}
      profile={profile}
      onSaved={() => navigation.goBack()}
    />
  );
};

export default ProProfileEditorScreen;
