import {useDispatch, useSelector} from 'react-redux';
import {
  areaChanged,
  selectArea,
  selectCoordinates,
} from '../../store/neighborhood/areaSlice';

/** Returns the area slice with its effective center, and updateArea(changes). */
export const useArea = () => {
  const dispatch = useDispatch();
  return {
    ...useSelector(selectArea),
    center: useSelector(selectCoordinates),
    updateArea: changes => dispatch(areaChanged(changes)),
  };
};
