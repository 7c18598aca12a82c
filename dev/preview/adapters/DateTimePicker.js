import {format} from 'date-fns/format';
import {useState} from 'react';
import BottomSheet from '../../../src/components/common/BottomSheet.js';
import Button from '../../../src/components/common/Button.js';

const INPUT_STYLE = {margin: 16, padding: 12, fontSize: 16};

const formatInputValue = timeMs => format(timeMs, "yyyy-MM-dd'T'HH:mm");

const DateTimePicker = ({valueMs, minimumMs, onConfirm, onCancel}) => {
  const [text, setText] = useState(formatInputValue(valueMs));
  return (
    <BottomSheet isVisible title="Choose a time" onDismiss={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={text}
        min={minimumMs && formatInputValue(minimumMs)}
        onChange={({target}) => setText(target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label="Set time"
        variant="text"
        isDisabled={!text}
        onPress={() => onConfirm(new Date(text).getTime())}
      />
    </BottomSheet>
  );
};

export default DateTimePicker;
