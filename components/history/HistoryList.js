import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useHistory } from '../../hooks/useHistory';
import { CONTENT_COLUMN, SPACING } from '../../theme';
import SectionTitle from '../common/SectionTitle';
import Spinner from '../common/Spinner';
import HistoryPlaceholder from './HistoryPlaceholder';
import IncompleteHistoryBanner from './IncompleteHistoryBanner';
import SessionDialog from './SessionDialog';
import SwipeableSessionRow from './SwipeableSessionRow';

const PAGE_SIZE = 60;

/** Puts a { dayMs } item before the first session of each day. */
const insertDayHeaders = sessions => {
  let previousDayMs;
  return sessions.flatMap(session => {
    const dayMs = startOfDay(session.endedAt).getTime();
    const isNewDay = dayMs !== previousDayMs;
    previousDayMs = dayMs;
    const row = { key: session.id, session };
    return isNewDay ? [{ key: String(dayMs), dayMs }, row] : [row];
  });
};

const HistoryList = ({ householdId, applianceId }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const todayMs = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openedId, setOpenedId] = useState(null);
  const history = useHistory({ householdId, applianceId, limit });
  const openedSession = history.sessions.find(({ id }) => id === openedId);
  const items = useMemo(
    () => insertDayHeaders(history.sessions),
    [history.sessions],
  );

  const renderItem = ({ item }) =>
    item.session ? (
      <SwipeableSessionRow session={item.session} onOpen={setOpenedId} />
    ) : (
      <View style={styles.dayHeader}>
        <SectionTitle>{formatDay(item.dayMs, todayMs)}</SectionTitle>
      </View>
    );

  return (
    <>
      <FlatList
        testID="history-list"
        data={items}
        renderItem={renderItem}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          items.length > 0 ? (
            <IncompleteHistoryBanner history={history} />
          ) : null
        }
        ListEmptyComponent={
          <HistoryPlaceholder
            history={history}
            badgeIcon="time"
            emptyMessage={t('history.emptyMessage')}
          />
        }
        ListFooterComponent={history.hasMore ? <Spinner /> : null}
        onEndReached={() =>
          history.hasMore && setLimit(history.sessions.length + PAGE_SIZE)
        }
      />
      {openedSession && (
        <SessionDialog
          session={openedSession}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.tight,
  },
  dayHeader: { paddingTop: 4, paddingBottom: SPACING.tight },
});

export default HistoryList;
