import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useLastTimerLabels } from '../../hooks/useLastTimerLabels';
import { joinLabels } from '../../i18n/joinLabels';
import { confirmAndStartDryer } from '../../services/startService';
import { selectNextDryer } from '../../store/selectors';
import ListRow from '../common/ListRow';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';

/** Shown on a finished washer whose household has an idle dryer. */
const DryerShortcut = ({ session }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dryer = useSelector(state =>
    selectNextDryer(state, session.applianceId),
  );
  const lastTimerLabels = useLastTimerLabels(dryer?.id);
  if (!dryer) {
    return null;
  }
  return (
    <ListRow
      hasChevron
      haptic="start"
      leading={<ApplianceIllustration type="dryer" size={52} />}
      title={t('session.confirmAndStart', { name: dryer.name })}
      subtitle={joinLabels(...lastTimerLabels)}
      onPress={() => dispatch(confirmAndStartDryer(session.id))}
    />
  );
};

export default DryerShortcut;
