import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {getEventPosition} from '../../../functions/shared/sos';
import {createMapUrl} from '../../../functions/shared/sosMessage';
import {useOpenUrl} from '../../hooks/sos/useReceivedSos';
import {useOpenEmergencyDialer} from '../../hooks/sos/useSosAlert';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import ActionTile from '../common/ActionTile';

/** The ways to help the sender of event. onRespond runs before each of them. */
const ResponseActions = ({event, onRespond}) => {
  const navigation = useNavigation();
  const [openUrl] = useOpenUrl();
  const [openEmergencyDialer] = useOpenEmergencyDialer();
  const position = getEventPosition(event);

  const createHandler = runAction => () => {
    onRespond();
    runAction();
  };

  return (
    <View style={styles.row}>
      <ActionTile
        icon="phone"
        label="Call"
        onPress={createHandler(() =>
          navigation.navigate(ROUTES.CALL, {
            userId: event.ownerId,
            kind: 'audio',
          }),
        )}
      />
      <ActionTile
        icon="map-marker-radius"
        label="Open in maps"
        isDisabled={!position}
        style={styles.wideTile}
        onPress={createHandler(() => openUrl(createMapUrl(position)))}
      />
      <ActionTile
        icon="ambulance"
        label="Emergency"
        aria-label="Call emergency services"
        onPress={createHandler(openEmergencyDialer)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  wideTile: {minWidth: 100},
});

export default ResponseActions;
