import BottomSheet from './BottomSheet';
import ListItem from './ListItem';

/** actions holds ListItem props. Falsy entries are skipped. */
const ActionSheet = ({actions, onDismiss, ...props}) => (
  <BottomSheet onDismiss={onDismiss} {...props}>
    {actions.filter(Boolean).map(({onPress, ...action}) => (
      <ListItem
        key={action.title}
        {...action}
        onPress={() => {
          onDismiss();
          onPress();
        }}
      />
    ))}
  </BottomSheet>
);

export default ActionSheet;
