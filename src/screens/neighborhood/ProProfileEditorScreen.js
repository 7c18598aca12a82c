import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import ProProfileForm from '../../components/neighborhood/ProProfileForm';
import {useUserId} from '../../hooks/auth/useUser';
import {useProProfile} from '../../hooks/neighborhood/useProProfiles';

const ProProfileEditorScreen = ({navigation}) => {
  const {data: profile, error, retry} = useProProfile(useUserId());
  const header = <ScreenHeader title="My professional profile" />;

  return profile === undefined ? (
    <Screen header={header}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />}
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
