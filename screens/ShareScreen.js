import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import LinkDetails from '../components/share/LinkDetails';
import LinkRequest from '../components/share/LinkRequest';
import ShareStatus from '../components/share/ShareStatus';
import { useLinkStatus } from '../hooks/useLinkStatus';
import { joinLabels } from '../i18n/joinLabels';
import { isActive } from '../models/session';
import { selectAppliance, selectSession } from '../store/selectors';
import { selectLink } from '../store/shareSelectors';

const EndedState = ({ applianceType }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      applianceType={applianceType}
      title={t('share.ended.title')}
      message={t('share.ended.message')}
    />
  );
};

const SessionLink = ({ session }) => {
  const status = useLinkStatus(session);
  const link = useSelector(state => selectLink(state, session.id));
  // Opening the screen asks for a link, but revoking one here must not create the next.
  const [isAutomatic, setIsAutomatic] = useState(true);
  if (isAutomatic && (link || status === 'revoking')) {
    setIsAutomatic(false);
  }

  if (status === 'expired') {
    return <EndedState applianceType={session.applianceType} />;
  }
  return (
    <>
      <ShareStatus session={session} />
      {link ? (
        <LinkDetails link={link} />
      ) : (
        <LinkRequest
          session={session}
          isExisting={status === 'live'}
          isAutomatic={isAutomatic}
          isDisabled={status === 'revoking'}
        />
      )}
    </>
  );
};

const ShareScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const session = useSelector(state =>
    selectSession(state, route.params.sessionId),
  );
  const appliance = useSelector(state =>
    selectAppliance(state, session?.applianceId),
  );
  return (
    <Screen
      title={t('share.title')}
      subtitle={joinLabels(appliance?.name, session?.programName)}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        {appliance && isActive(session) ? (
          <SessionLink session={session} />
        ) : (
          <EndedState applianceType={appliance?.type} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ShareScreen;
