import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CaseCard from '../../components/moderation/CaseCard';
import {useModerationCases} from '../../hooks/moderation/useModeration';

const ModerationQueueScreen = () => {
  const cases = useModerationCases();
  return (
    <Screen header={<ScreenHeader title="Reports" subtitle="Oldest first" />}>
      <DataList
        source={cases}
        cardHeight={240}
        renderItem={({item}) => (
          <CaseCard moderationCase={item} onResolved={cases.removeItem} />
        )}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title="All caught up"
            message="No reports are waiting for review."
            actionLabel="Check again"
            onAction={cases.refresh}
          />
        }
      />
    </Screen>
  );
};

export default ModerationQueueScreen;
