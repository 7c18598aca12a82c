import {useNavigation} from '@react-navigation/native';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

/** Replaces a stream's screen with an EmptyState of props, or with children. */
const StreamNotice = ({children, ...props}) => {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Live" />}>
      {children ?? (
        <EmptyState
          actionLabel="Done"
          onAction={navigation.goBack}
          {...props}
        />
      )}
    </Screen>
  );
};

export default StreamNotice;
