import { useTranslation } from 'react-i18next';
import { CUSTOM_ICONS } from '../../models/appliance';
import IconButton from '../common/IconButton';
import WrapRow from '../common/WrapRow';

const IconPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <WrapRow role="radiogroup" aria-label={t('appliance.icon')}>
      {CUSTOM_ICONS.map(icon => (
        <IconButton
          key={icon}
          role="radio"
          aria-checked={icon === value}
          icon={icon}
          label={t(`icons.${icon}`)}
          size={52}
          fill={icon === value ? 'primary' : 'surface'}
          color={icon === value ? 'onPrimary' : 'text'}
          onPress={() => onChange(icon)}
        />
      ))}
    </WrapRow>
  );
};

export default IconPicker;
