import {useState} from 'react';
import IconButton from '../common/IconButton';
import ContentMenu from './ContentMenu';

/** Opens a ContentMenu with props. onOpenChange reports whether it is open. */
const ContentMenuButton = ({color, onOpenChange, ...props}) => {
  const [isOpen, setIsOpen] = useState(false);

  const handleOpenChange = nextIsOpen => {
    setIsOpen(nextIsOpen);
    onOpenChange?.(nextIsOpen);
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for this ${props.targetType}`}
        color={color}
        onPress={() => handleOpenChange(true)}
      />
      {isOpen && (
        <ContentMenu {...props} onClose={() => handleOpenChange(false)} />
      )}
    </>
  );
};

export default ContentMenuButton;
