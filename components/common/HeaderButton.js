import { useHeaderColors } from '../../hooks/useHeaderColors';
import IconButton from './IconButton';

const HeaderButton = props => (
  <IconButton color={useHeaderColors().titleColor} iconSize={24} {...props} />
);

export default HeaderButton;
