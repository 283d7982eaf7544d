import Chip from './Chip';
import WrapRow from './WrapRow';

/** One choice among `options`, each { value, label }. With isTabs, the choice switches content. */
const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isTabs,
  chipStyle,
  style,
}) => (
  <WrapRow
    role={isTabs ? 'tablist' : 'radiogroup'}
    aria-label={label}
    style={style}
  >
    {options.map(option => {
      const isSelected = option.value === value;
      const roleProps = isTabs
        ? { role: 'tab', 'aria-selected': isSelected }
        : { role: 'radio', 'aria-checked': isSelected };
      return (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={isSelected}
          onPress={() => onChange(option.value)}
          style={chipStyle}
          {...roleProps}
        />
      );
    })}
  </WrapRow>
);

export default ChipGroup;
