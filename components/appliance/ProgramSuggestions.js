import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { SUGGESTED_PROGRAMS } from '../../models/program';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

/** The typical programs of applianceType that are not among `programs` yet. */
const ProgramSuggestions = ({ applianceType, programs, onAdd }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const suggestions = SUGGESTED_PROGRAMS[applianceType]
    .map(({ key, durationMin }) => ({
      name: t(`suggestedPrograms.${key}`),
      durationMin,
    }))
    .filter(({ name }) => !programs.some(program => program.name === name));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t('start.suggestions')}
      </AppText>
      {suggestions.map(({ name, durationMin }) => {
        const duration = formatDuration(durationMin * 60);
        return (
          <ListRow
            key={name}
            ignoresDoubleTap
            aria-label={t('start.addSuggested', { name, duration })}
            fill="background"
            leading={<Icon name="add-circle" size={22} color="primary" />}
            title={name}
            value={duration}
            onPress={() => onAdd({ name, durationMin })}
          />
        );
      })}
    </>
  );
};

export default ProgramSuggestions;
