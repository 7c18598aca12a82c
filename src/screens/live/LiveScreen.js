import {useNavigation} from '@react-navigation/native';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import ListHeading from '../../components/common/ListHeading';
import StreamCard from '../../components/live/StreamCard';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useStreamList} from '../../hooks/live/useStreamList';
import {ROUTES} from '../../navigation/routes';

const CARD_HEIGHT = 88;

const LiveScreen = () => {
  const navigation = useNavigation();
  const streamList = useStreamList();
  const nowMs = useServerTime();

  const renderRow = ({item: {heading, stream, distanceKm}}) =>
    heading ? (
      <ListHeading title={heading} />
    ) : (
      <StreamCard stream={stream} distanceKm={distanceKm} nowMs={nowMs} />
    );

  return (
    <DataList
      source={streamList}
      cardHeight={CARD_HEIGHT}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          icon="broadcast"
          message="No one is live right now, and nothing is scheduled."
          actionLabel="Start a stream"
          onAction={() => navigation.navigate(ROUTES.STREAM_EDITOR)}
        />
      }
    />
  );
};

export default LiveScreen;
