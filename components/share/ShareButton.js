import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import HeaderButton from '../common/HeaderButton';

const ShareButton = ({ session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="share-outline"
      label={t('share.title')}
      onPress={() => navigation.navigate('Share', { sessionId: session.id })}
    />
  );
};

export default ShareButton;
