import {useState} from 'react';
import {useController} from 'react-hook-form';
import {CATEGORY_LABELS} from '../../../functions/shared/proProfiles';
import {CATEGORY_ICONS} from '../../utils/proProfiles';
import BottomSheet from '../common/BottomSheet';
import RadioListItem from '../common/RadioListItem';
import SelectField from '../common/SelectField';

const CategoryField = ({control}) => {
  const {field, fieldState} = useController({control, name: 'category'});
  const [isChoosing, setIsChoosing] = useState(false);

  const handleSelect = category => {
    field.onChange(category);
    setIsChoosing(false);
  };

  return (
    <>
      <SelectField
        label="Category"
        icon={CATEGORY_ICONS[field.value]}
        valueText={CATEGORY_LABELS[field.value]}
        placeholder="Choose a category"
        errorMessage={fieldState.error?.message}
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
    </>
  );
};

export default CategoryField;
