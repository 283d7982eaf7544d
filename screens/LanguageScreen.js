import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import RadioRow from '../components/common/RadioRow';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import { findBestLanguage, LANGUAGE_CODES, LANGUAGES } from '../i18n/languages';
import { settingsChanged } from '../store/settingsSlice';
import { SPACING } from '../theme';

const LanguageScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedLanguage = useSelector(state => state.settings.language);
  const deviceLanguage = useSelector(state =>
    findBestLanguage(state.device.languageTags),
  );
  const selectLanguage = language => dispatch(settingsChanged({ language }));

  return (
    <Screen title={t('settings.language')} onBack={navigation.goBack}>
      <ScrollContent>
        <View
          role="radiogroup"
          aria-label={t('settings.language')}
          style={styles.options}
        >
          <RadioRow
            title={t('settings.deviceLanguage')}
            subtitle={LANGUAGES[deviceLanguage].nativeName}
            isSelected={selectedLanguage === null}
            onPress={() => selectLanguage(null)}
          />
          {LANGUAGE_CODES.map(language => (
            <RadioRow
              key={language}
              title={LANGUAGES[language].nativeName}
              accessibilityLanguage={language}
              isSelected={language === selectedLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.tight },
});

export default LanguageScreen;
