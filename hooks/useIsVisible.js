import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

export const useIsVisible = () => {
  const isForeground = useSelector(state => state.device.isForeground);
  return useIsFocused() && isForeground;
};
