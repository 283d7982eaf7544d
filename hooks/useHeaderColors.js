import { useContext } from 'react';
import { PaneContext } from '../context/LayoutContext';

const FOREST = {
  fill: 'header',
  titleColor: 'onHeader',
  subtitleColor: 'onHeaderSecondary',
};
const PLAIN = {
  fill: 'background',
  titleColor: 'text',
  subtitleColor: 'textSecondary',
};

/** Returns the names of the header's colors: the secondary pane's header has no fill. */
export const useHeaderColors = () =>
  useContext(PaneContext) === 'secondary' ? PLAIN : FOREST;
