import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useRuntime } from '../../context/RuntimeContext';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { formatInviteCode } from '../../models/invite';
import { snackbarShown } from '../../store/noticesSlice';
import { RADIUS } from '../../theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';
import WrapRow from '../common/WrapRow';

const InviteCode = ({ invite, householdName }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { platform } = useRuntime();
  const time = useFormatters().formatMoment(invite.expiresAt, useToday());
  const code = formatInviteCode(invite.code);

  const handleCopy = () => {
    platform.copyText(code);
    dispatch(snackbarShown({ messageKey: 'invite.copied' }));
  };

  const handleShare = () =>
    platform
      .shareMessage(t('invite.message', { name: householdName, code }))
      .catch(console.warn);

  return (
    <>
      <Panel fill="runningSurface" style={styles.panel}>
        <AppText
          aria-label={t('invite.spokenCode', {
            code: Array.from(invite.code).join(' '),
          })}
          selectable
          variant="figure"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('invite.expires', { time })}
        </AppText>
      </Panel>
      <WrapRow>
        <PillButton
          variant="secondary"
          icon="copy-outline"
          label={t('invite.copy')}
          style={styles.button}
          onPress={handleCopy}
        />
        <PillButton
          icon="share-outline"
          label={t('invite.share')}
          style={styles.button}
          onPress={handleShare}
        />
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.row, gap: 4 },
  code: { letterSpacing: 3 },
  button: { flexGrow: 1 },
});

export default InviteCode;
