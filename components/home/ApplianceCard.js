import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useColors } from '../../context/ThemeContext';
import { useLastTimerLabels } from '../../hooks/useLastTimerLabels';
import { selectActiveSession } from '../../store/selectors';
import { RADIUS } from '../../theme';
import AppText from '../common/AppText';
import ActiveCardBody from './ActiveCardBody';
import CardBody from './CardBody';
import CardButton from './CardButton';

const ApplianceCard = ({ appliance, width, isSelected }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const session = useSelector(state =>
    selectActiveSession(state, appliance.id),
  );
  const lastTimerLabels = useLastTimerLabels(appliance.id);
  return (
    <View style={styles.card}>
      {session ? (
        <ActiveCardBody appliance={appliance} session={session} width={width} />
      ) : (
        <CardBody
          appliance={appliance}
          status="idle"
          spokenParts={[t('status.idle'), ...lastTimerLabels]}
        >
          <AppText variant="captionStrong" color="textSecondary">
            {t('status.idle')}
          </AppText>
          {lastTimerLabels.map((label, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {label}
            </AppText>
          ))}
        </CardBody>
      )}
      {isSelected && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: colors.primary },
          ]}
        />
      )}
      <CardButton
        appliance={appliance}
        session={session}
        lastTimerName={lastTimerLabels[0]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  outline: { borderRadius: RADIUS.card, borderWidth: 2, pointerEvents: 'none' },
});

export default memo(ApplianceCard);
