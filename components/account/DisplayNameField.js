import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText';
import TextField from '../common/TextField';

const DisplayNameField = props => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('account.displayName')}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        {...props}
      />
      <AppText variant="caption" color="textSecondary">
        {t('account.displayNameHint')}
      </AppText>
    </>
  );
};

export default DisplayNameField;
