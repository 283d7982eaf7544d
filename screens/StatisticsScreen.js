import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import ChipGroup from '../components/common/ChipGroup';
import Panel from '../components/common/Panel';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import WrapRow from '../components/common/WrapRow';
import HistoryPlaceholder from '../components/history/HistoryPlaceholder';
import IncompleteHistoryBanner from '../components/history/IncompleteHistoryBanner';
import HouseholdSwitcher from '../components/home/HouseholdSwitcher';
import ApplianceChart from '../components/statistics/ApplianceChart';
import ProgramAverageRow from '../components/statistics/ProgramAverageRow';
import { useToday } from '../hooks/useClockValue';
import { useDraft } from '../hooks/useDraft';
import { useFormatters } from '../hooks/useFormatters';
import { useHistory } from '../hooks/useHistory';
import { buildStatistics, getPeriodStart } from '../models/statistics';
import {
  selectAppliancesById,
  selectCurrentHousehold,
} from '../store/selectors';
import { SPACING } from '../theme';

const DAY_COUNTS = [7, 30];

const Total = ({ value, label }) => (
  <Panel accessible style={styles.total}>
    <AppText variant="figure">{value}</AppText>
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
  </Panel>
);

const StatisticsScreen = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const householdId = useSelector(selectCurrentHousehold).id;
  const appliancesById = useSelector(selectAppliancesById);
  const [{ dayCount }, changePeriod] = useDraft('statisticsPeriod', {
    dayCount: DAY_COUNTS[0],
  });
  const sinceMs = getPeriodStart(dayCount, useToday());
  const history = useHistory({ householdId, sinceMs });
  const { sessionCount, totalSec, applianceCounts, programAverages } = useMemo(
    () => buildStatistics(history.sessions, appliancesById),
    [history.sessions, appliancesById],
  );

  return (
    <Screen headerContent={<HouseholdSwitcher title={t('tabs.Statistics')} />}>
      <ScrollContent>
        <ChipGroup
          label={t('statistics.period')}
          value={dayCount}
          options={DAY_COUNTS.map(count => ({
            value: count,
            label: t('statistics.lastDays', { count }),
          }))}
          onChange={count => changePeriod({ dayCount: count })}
        />
        {sessionCount === 0 ? (
          <HistoryPlaceholder
            history={history}
            badgeIcon="stats-chart"
            emptyMessage={t('statistics.emptyMessage')}
          />
        ) : (
          <>
            <IncompleteHistoryBanner history={history} />
            <WrapRow style={styles.totals}>
              <Total
                value={formatNumber(sessionCount)}
                label={t('statistics.sessions', { count: sessionCount })}
              />
              <Total
                value={t('time.hoursShort', {
                  hours: formatNumber(totalSec / 3600),
                })}
                label={t('statistics.tracked')}
              />
            </WrapRow>
            <Panel title={t('statistics.perAppliance')}>
              <ApplianceChart applianceCounts={applianceCounts} />
            </Panel>
          </>
        )}
        {programAverages.length > 0 && (
          <Panel title={t('statistics.perProgram')}>
            {programAverages.map(({ latestSession, averageSec }) => (
              <ProgramAverageRow
                key={latestSession.programId}
                latestSession={latestSession}
                averageSec={averageSec}
              />
            ))}
          </Panel>
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  totals: { columnGap: SPACING.gap, rowGap: SPACING.gap },
  total: { flexGrow: 1, minWidth: '46%', gap: 0, paddingVertical: 14 },
});

export default StatisticsScreen;
