import {useState} from 'react';
import {useController} from 'react-hook-form';
import {CATEGORY_LABELS} from '../../../functions/shared/proProfiles';
import {CATEGORY_ICONS} from '../../utils/proProfiles';
import BottomSheet from '../common/BottomSheet';
import ListItem from '../common/ListItem';
import RadioListItem from '../common/RadioListItem';
import Section from '../common/Section';

const CategoryField = ({control}) => {
  const {field, fieldState} = useController({control, name: 'category'});
  const [isChoosing, setIsChoosing] = useState(false);

  const handleSelect = category => {
    field.onChange(category);
    setIsChoosing(false);
  };

  return (
    <Section title="Category">
      <ListItem
        icon={
          fieldState.invalid
            ? 'alert-circle'
            : CATEGORY_ICONS[field.value || 'other']
        }
        title={
          fieldState.error?.message ??
          CATEGORY_LABELS[field.value] ??
          'Choose a category'
        }
        isDestructive={fieldState.invalid}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title="Category"
        onDismiss={() => setIsChoosing(false)}>
        {Object.entries(CATEGORY_LABELS).map(([category, label]) => (
          <RadioListItem
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={label}
            isSelected={category === field.value}
            onPress={() => handleSelect(category)}
          />
        ))}
      </BottomSheet>
    </Section>
  );
};

export default CategoryField;
