import ListRow from './ListRow';

const RadioRow = ({ isSelected, fill = 'surface', ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
    fill={isSelected ? 'runningSurface' : fill}
    {...props}
  />
);

export default RadioRow;
