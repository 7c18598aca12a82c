import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import ProProfileForm from '../../components/neighborhood/ProProfileForm';
import {useUserId} from '../../hooks/auth/useUser';
import {useProProfile} from '../../hooks/neighborhood/useProProfiles';
import {radii, spacing} from '../../theme/tokens';

const MULTILINE_STYLE = {marginTop: spacing.xl, borderRadius: radii.control};
const SINGLE_LINE_STYLE = {
  marginTop: spacing.xl,
  height: 50,
  borderRadius: radii.full,
};
const FIELD_STYLES = [
  SINGLE_LINE_STYLE,
  SINGLE_LINE_STYLE,
  MULTILINE_STYLE,
  MULTILINE_STYLE,
];

const ProProfileEditorScreen = ({navigation}) => {
  const {data: profile, error, retry} = useProProfile(useUserId());
  const header = <ScreenHeader title="My professional profile" />;

  return profile === undefined ? (
    <Screen header={header}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <ScrollContent>
          <Skeleton
            rowCount={FIELD_STYLES.length}
            cardHeight={120}
            cardStyles={FIELD_STYLES}
          />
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
