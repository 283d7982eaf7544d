import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useLayout } from '../../context/LayoutContext';
import { useSideInsets } from '../../hooks/useSideInsets';
import { CONTENT_COLUMN, SPACING } from '../../theme';
import Banner from '../common/Banner';
import ProgramOffer from './ProgramOffer';
import SyncNotice from './SyncNotice';

// With large text, the notices scroll instead of displacing the screen.
const MAX_HEIGHT_FRACTION = 0.45;

/** What stays above the tab bar until it is resolved: failures, remote removals, and the offer to save a duration. */
const FooterNotices = () => {
  const { t } = useTranslation();
  const maxHeight = useLayout().height * MAX_HEIGHT_FRACTION;
  const sideInsets = useSideInsets();
  const isSaveFailing = useSelector(state => state.device.isSaveFailing);
  const areRemindersFailing = useSelector(
    state => state.device.areRemindersFailing,
  );
  const offeredSession = useSelector(state => state.notices.offeredSession);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.container, sideInsets, { maxHeight }]}
      contentContainerStyle={styles.notices}
    >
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
      <SyncNotice style={styles.notice} />
      {offeredSession && (
        <ProgramOffer session={offeredSession} style={styles.notice} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 0 },
  notices: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
  },
  notice: { marginVertical: 6 },
});

export default FooterNotices;
