import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SIZES, SPACING } from '../../theme';
import Banner from '../common/Banner';
import ProgramOffer from './ProgramOffer';

/** What stays above the tab bar until it is resolved: failures, and the offer to save a duration. */
const FooterNotices = () => {
  const { t } = useTranslation();
  const isSaveFailing = useSelector(state => state.device.isSaveFailing);
  const areRemindersFailing = useSelector(
    state => state.device.areRemindersFailing,
  );
  const offeredSession = useSelector(state => state.notices.offeredSession);
  return (
    <View style={styles.notices}>
      {isSaveFailing && (
        <Banner
          tone="danger"
          message={t('errors.saveFailed')}
          style={styles.notice}
        />
      )}
      {areRemindersFailing && (
        <Banner message={t('errors.remindersFailed')} style={styles.notice} />
      )}
      {offeredSession && (
        <ProgramOffer session={offeredSession} style={styles.notice} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  notice: { marginVertical: 6 },
});

export default FooterNotices;
