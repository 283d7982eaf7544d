import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { copyLink, openShareSheet } from '../../services/shareService';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';
import QrCode from './QrCode';

const LinkDetails = ({ link }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <Panel style={styles.panel}>
        <QrCode text={link.url} label={t('share.qrCode')} />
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
  url: { alignSelf: 'stretch' },
});

export default LinkDetails;
