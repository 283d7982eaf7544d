import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../components/common/AppText';
import PillButton from '../components/common/PillButton';
import PlainScreen from '../components/common/PlainScreen';
import WelcomeIllustration from '../components/illustrations/WelcomeIllustration';
import { useLayout } from '../context/LayoutContext';
import { settingsChanged } from '../store/settingsSlice';
import { SPACING } from '../theme';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isNarrow, isShort } = useLayout();
  const fullSize = isNarrow ? 220 : 304;
  return (
    <PlainScreen isCovered={!useIsFocused()}>
      <View style={styles.intro}>
        <WelcomeIllustration size={isShort ? 104 : fullSize} />
        <AppText
          role="heading"
          variant={isNarrow || isShort ? 'figure' : 'brand'}
          color="primary"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={!isShort && styles.name}
        >
          {t('appName')}
        </AppText>
        <AppText variant="lead" color="textSecondary" isCentered>
          {t('welcome.intro')}
        </AppText>
      </View>
      <PillButton
        ignoresDoubleTap
        label={t('welcome.continue')}
        onPress={() => dispatch(settingsChanged({ hasSeenWelcome: true }))}
      />
      <PillButton
        variant="secondary"
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </PlainScreen>
  );
};

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
  },
  name: { marginTop: 24 },
});

export default WelcomeScreen;
