import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { hasDeviatedFromProgram } from '../../models/program';
import { getRoundedDurationMin } from '../../models/session';
import { getMeasuredProgramParams } from '../../navigation/routeParams';
import { updateProgramDuration } from '../../services/programService';
import { offerDismissed } from '../../store/noticesSlice';
import { selectAppliance, selectProgram } from '../../store/selectors';
import NoticePanel from './NoticePanel';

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

  const dismissAction = {
    variant: 'text',
    label: t('common.notNow'),
    onPress: () => dispatch(offerDismissed()),
  };
  const saveAction = isMeasure
    ? { label: t('offer.saveMeasured'), onPress: openEditor }
    : {
        label: t('offer.updateProgram'),
        onPress: () => dispatch(updateProgramDuration(session)),
      };

  return (
    <NoticePanel
      fill="runningSurface"
      title={
        isMeasure
          ? t('offer.measured', values)
          : t('offer.deviated', {
              ...values,
              savedDuration: formatDuration(program.durationMin * 60),
            })
      }
      actions={[dismissAction, saveAction]}
      style={style}
    />
  );
};

export default ProgramOffer;
