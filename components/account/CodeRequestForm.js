import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useRequest } from '../../hooks/useRequest';
import { requestSignInCode } from '../../services/accountService';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import PillButton from '../common/PillButton';
import EmailField from './EmailField';
import FormIntro from './FormIntro';

const CodeRequestForm = ({ emailField, onStepChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();

  const handleSubmit = () =>
    emailField.validate() &&
    request.run(async () => {
      await dispatch(requestSignInCode(emailField.value));
      onStepChange('code');
    });

  return (
    <>
      <FormIntro icon="people-outline" message={t('signIn.intro')} />
      <EmailField
        returnKeyType="send"
        readOnly={request.isBusy}
        onSubmitEditing={handleSubmit}
        {...emailField.inputProps}
      />
      <FieldError error={request.errorKey} />
      <PillButton
        icon="mail-outline"
        label={t('signIn.sendCode')}
        isBusy={request.isBusy}
        onPress={handleSubmit}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('signIn.codeHint')}
      </AppText>
      <PillButton
        variant="text"
        label={t('signIn.usePassword')}
        disabled={request.isBusy}
        onPress={() => onStepChange('password')}
      />
    </>
  );
};

export default CodeRequestForm;
