import { useTranslation } from 'react-i18next';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { useTimerTexts } from '../../hooks/useTimerTexts';
import AppText from '../common/AppText';
import TimerSummary from '../timer/TimerSummary';
import CardBody, { CARD_PADDING } from './CardBody';

const ActiveCardBody = ({ appliance, session, width }) => {
  const { t } = useTranslation();
  const texts = useTimerTexts(session);
  const { starterLabel } = useSessionLabels(session);
  const remarks = [session.note, starterLabel].filter(Boolean);
  return (
    <CardBody
      appliance={appliance}
      status={texts.status}
      spokenParts={[
        t(`status.${texts.status}`),
        texts.spokenTime,
        texts.detail,
        ...remarks,
      ]}
    >
      <TimerSummary
        session={session}
        texts={texts}
        maxWidth={width - 2 * CARD_PADDING}
      />
      {remarks.map(remark => (
        <AppText key={remark} variant="caption">
          {remark}
        </AppText>
      ))}
    </CardBody>
  );
};

export default ActiveCardBody;
