import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { hasDeviatedFromProgram } from '../../models/program';
import { getRoundedDurationMin } from '../../models/session';
import { getMeasuredProgramParams } from '../../navigation/routeParams';
import { updateProgramDuration } from '../../services/programService';
import { offerDismissed } from '../../store/noticesSlice';
import { selectAppliance, selectProgram } from '../../store/selectors';
import { SPACING } from '../../theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';
import WrapRow from '../common/WrapRow';

/** Offers, without blocking anything, to save the duration of the session just confirmed. */
const ProgramOffer = ({ session, style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const appliance = useSelector(state =>
    selectAppliance(state, session.applianceId),
  );
  const program = useSelector(state => selectProgram(state, session.programId));
  const isMeasure = session.kind === 'measure';
  if (!appliance || !(isMeasure || hasDeviatedFromProgram(session, program))) {
    return null;
  }

  const values = {
    name: program?.name ?? appliance.name,
    duration: formatDuration(getRoundedDurationMin(session) * 60),
  };
  const openEditor = () => {
    dispatch(offerDismissed());
    navigation.navigate('ProgramEditor', getMeasuredProgramParams(session));
  };

  return (
    <Panel fill="runningSurface" style={[styles.panel, style]}>
      <AppText variant="label" aria-live="polite">
        {isMeasure
          ? t('offer.measured', values)
          : t('offer.deviated', {
              ...values,
              savedDuration: formatDuration(program.durationMin * 60),
            })}
      </AppText>
      <WrapRow style={styles.buttons}>
        <PillButton
          variant="text"
          label={t('common.notNow')}
          onPress={() => dispatch(offerDismissed())}
        />
        <PillButton
          isCompact
          ignoresDoubleTap
          label={isMeasure ? t('offer.saveMeasured') : t('offer.updateProgram')}
          style={styles.button}
          onPress={
            isMeasure
              ? openEditor
              : () => dispatch(updateProgramDuration(session))
          }
        />
      </WrapRow>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.gap, gap: SPACING.tight },
  buttons: { justifyContent: 'flex-end' },
  button: { maxWidth: '100%' },
});

export default ProgramOffer;
