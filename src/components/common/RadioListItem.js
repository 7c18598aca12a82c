import Icon from './Icon';
import ListItem from './ListItem';

const RadioListItem = ({isSelected, ...props}) => (
  <ListItem
    role="radio"
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
    }
    {...props}
  />
);

export default RadioListItem;
