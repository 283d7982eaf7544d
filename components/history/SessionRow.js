import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { joinLabels } from '../../i18n/joinLabels';
import { getDurationSec } from '../../models/sessionTime';
import ListRow from '../common/ListRow';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';

const SessionRow = ({ session, timeText, hasApplianceName, ...props }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { appliance, applianceName, timerName, starterLabel } =
    useSessionLabels(session);
  return (
    <ListRow
      leading={
        <ApplianceIllustration
          type={appliance?.type ?? session.applianceType}
          customIcon={appliance?.customIcon}
          size={42}
        />
      }
      title={joinLabels(hasApplianceName && applianceName, timerName)}
      subtitle={joinLabels(
        timeText,
        t(`status.${session.status}`),
        session.note,
        starterLabel,
      )}
      value={formatDuration(getDurationSec(session))}
      valueVariant="strong"
      {...props}
    />
  );
};

export default SessionRow;
