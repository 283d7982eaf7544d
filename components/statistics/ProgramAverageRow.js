import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { selectProgram } from '../../store/selectors';
import ListRow from '../common/ListRow';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';

const ProgramAverageRow = ({ latestSession, averageSec }) => {
  const { formatDuration } = useFormatters();
  const { appliance, applianceName, timerName } =
    useSessionLabels(latestSession);
  const program = useSelector(state =>
    selectProgram(state, latestSession.programId),
  );
  return (
    <ListRow
      accessible
      leading={
        <ApplianceIllustration
          type={appliance?.type ?? latestSession.applianceType}
          customIcon={appliance?.customIcon}
          size={38}
        />
      }
      title={program?.name ?? timerName}
      subtitle={applianceName}
      value={formatDuration(averageSec)}
      valueVariant="strong"
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});

export default ProgramAverageRow;
