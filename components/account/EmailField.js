import { useTranslation } from 'react-i18next';
import TextField from '../common/TextField';

const EmailField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
