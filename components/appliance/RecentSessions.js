import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useHistory } from '../../hooks/useHistory';
import { SPACING } from '../../theme';
import AppText from '../common/AppText';
import SectionTitle from '../common/SectionTitle';
import Spinner from '../common/Spinner';
import IncompleteHistoryBanner from '../history/IncompleteHistoryBanner';
import SessionDialog from '../history/SessionDialog';
import SessionRow from '../history/SessionRow';

const SESSION_COUNT = 5;

const RecentSessions = ({ appliance }) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const todayMs = useToday();
  const [openedId, setOpenedId] = useState(null);
  const history = useHistory({
    householdId: appliance.householdId,
    applianceId: appliance.id,
    limit: SESSION_COUNT,
  });
  const openedSession = history.sessions.find(({ id }) => id === openedId);
  return (
    <View style={styles.list}>
      <SectionTitle>{t('appliance.lastSessions')}</SectionTitle>
      {history.status === 'loading' && <Spinner />}
      <IncompleteHistoryBanner history={history} />
      {history.status === 'ready' && history.sessions.length === 0 && (
        <AppText color="textSecondary" style={styles.hint}>
          {t('appliance.noSessions')}
        </AppText>
      )}
      {history.sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          timeText={formatDayAndTime(session.endedAt, todayMs)}
          onPress={() => setOpenedId(session.id)}
        />
      ))}
      {openedSession && (
        <SessionDialog
          session={openedSession}
          onClose={() => setOpenedId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.tight },
  hint: { marginHorizontal: 4 },
});

export default RecentSessions;
