import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AccountSection from '../components/account/AccountSection';
import AppText from '../components/common/AppText';
import ChipGroup from '../components/common/ChipGroup';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import SectionTitle from '../components/common/SectionTitle';
import { LANGUAGES } from '../i18n/languages';
import {
  openNotificationSettings,
  requestNotificationPermission,
} from '../services/reminderService';
import { selectCurrentHousehold } from '../store/selectors';
import { settingsChanged, THEMES } from '../store/settingsSlice';
import { SPACING } from '../theme';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const theme = useSelector(state => state.settings.theme);
  const language = useSelector(state => state.device.language);
  const permissionStatus = useSelector(state => state.device.permissionStatus);
  const household = useSelector(selectCurrentHousehold);
  const changePermission =
    permissionStatus === 'undetermined'
      ? requestNotificationPermission
      : openNotificationSettings;

  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollContent>
        <SectionTitle>{t('settings.theme')}</SectionTitle>
        <ChipGroup
          label={t('settings.theme')}
          value={theme}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          onChange={value => dispatch(settingsChanged({ theme: value }))}
        />
        <SectionTitle>{t('settings.general')}</SectionTitle>
        <View style={styles.rows}>
          <ListRow
            hasChevron
            icon="home-outline"
            title={t('households.title')}
            subtitle={household.name}
            onPress={() => navigation.navigate('Households')}
          />
          <ListRow
            hasChevron
            icon="notifications-outline"
            title={t('permission.title')}
            subtitle={
              permissionStatus && t(`permission.status.${permissionStatus}`)
            }
            onPress={() => dispatch(changePermission())}
          />
          <ListRow
            hasChevron
            icon="language-outline"
            title={t('settings.language')}
            subtitle={LANGUAGES[language].nativeName}
            onPress={() => navigation.navigate('Language')}
          />
          <ListRow
            hasChevron
            icon="archive-outline"
            title={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
        </View>
        <AccountSection />
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.privacy}
        >
          {t('settings.privacy')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.tight },
  privacy: { padding: SPACING.gutter },
});

export default SettingsScreen;
