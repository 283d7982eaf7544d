import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext } from '../context/LayoutContext';

/** Returns the side padding that clears a notch. A pane pads only its outer side. */
export const useSideInsets = () => {
  const { left, right } = useSafeAreaInsets();
  const pane = useContext(PaneContext);
  return {
    paddingLeft: pane === 'secondary' ? 0 : left,
    paddingRight: pane === 'primary' ? 0 : right,
  };
};
