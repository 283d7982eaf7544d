import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PillButton from '../common/PillButton';

const WelcomeSignIn = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PillButton
      variant="secondary"
      label={t('signIn.title')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
};

export default WelcomeSignIn;
