import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDispatch } from 'react-redux';
import { copyLink, openShareSheet } from '../../services/shareService';
import { COLORS, RADIUS } from '../../theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';

const QR_CODE_SIZE = 200;

const LinkDetails = ({ link }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <Panel style={styles.panel}>
        <View
          accessible
          role="img"
          aria-label={t('share.qrCode')}
          style={styles.qrCode}
        >
          <QRCode
            value={link.url}
            size={QR_CODE_SIZE}
            color={COLORS.light.text}
            backgroundColor={COLORS.light.surface}
          />
        </View>
        <AppText variant="strong" isCentered>
          {t('share.scanHint')}
        </AppText>
        <AppText
          selectable
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.url}
        >
          {link.url}
        </AppText>
      </Panel>
      <PillButton
        icon="share-outline"
        label={t('share.send')}
        onPress={() => dispatch(openShareSheet(link.sessionId))}
      />
      <PillButton
        variant="secondary"
        icon="copy-outline"
        label={t('share.copy')}
        onPress={() => dispatch(copyLink(link.sessionId))}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('share.explanation')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('share.expiry')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  // Scanners need dark on light and a clear margin, in dark mode too.
  qrCode: {
    padding: 20,
    borderRadius: RADIUS.row,
    backgroundColor: COLORS.light.surface,
  },
  url: { alignSelf: 'stretch' },
});

export default LinkDetails;
