import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAccountStatus } from '../../store/accountSelectors';
import PillButton from '../common/PillButton';
import UnavailableBanner from './UnavailableBanner';

/** Shows `children` to a user who can share, and otherwise what stands in the way. */
const SignInGate = ({ children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSelector(selectAccountStatus);
  if (status === 'signedIn') {
    return children;
  }
  if (status === 'unavailable') {
    return <UnavailableBanner />;
  }
  return (
    <PillButton
      icon="log-in-outline"
      label={t('signIn.toShare')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
};

export default SignInGate;
