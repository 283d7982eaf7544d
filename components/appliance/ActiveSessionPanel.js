import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { useTimerTexts } from '../../hooks/useTimerTexts';
import { joinLabels } from '../../i18n/joinLabels';
import { openSession } from '../../services/selectionService';
import { SPACING } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SummaryButton from '../common/SummaryButton';
import CardButton from '../home/CardButton';
import { STATUS_COLORS } from '../timer/statusColors';
import TimerSummary from '../timer/TimerSummary';

const ActiveSessionPanel = ({ appliance, session }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const texts = useTimerTexts(session);
  const { timerName, starterLabel } = useSessionLabels(session);
  const title = joinLabels(timerName, session.note, starterLabel);
  const spokenParts = [
    t('appliance.openTimer'),
    title,
    t(`status.${texts.status}`),
    texts.spokenTime,
  ];
  return (
    <View>
      <SummaryButton
        spokenParts={spokenParts}
        fill={STATUS_COLORS[texts.status].surface}
        style={styles.panel}
        onPress={() => dispatch(openSession(session.id))}
      >
        <View style={styles.titleRow}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
        <TimerSummary session={session} texts={texts} maxWidth={190} />
      </SummaryButton>
      <CardButton appliance={appliance} session={session} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    padding: SPACING.gutter,
    paddingRight: 78,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});

export default ActiveSessionPanel;
