import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../../context/ThemeContext';

/** Decorative: the control around it carries the label. */
const Icon = ({ name, size = 20, color = 'text' }) => (
  <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
);

export default Icon;
