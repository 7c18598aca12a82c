import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const ReducedMotionContext = createContext(null);

export const ReducedMotionProvider = ({children}) => {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
};

export const useReducedMotion = () => {
  const isReduced = useContext(ReducedMotionContext);
  if (isReduced === null) {
    throw new Error('useReducedMotion requires a ReducedMotionProvider');
  }
  return isReduced;
};
