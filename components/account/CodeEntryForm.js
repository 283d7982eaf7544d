import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useField } from '../../hooks/useField';
import { useRequest } from '../../hooks/useRequest';
import { parseSignInCode } from '../../models/accountInput';
import { SIGN_IN_CODE_LIFETIME_MIN } from '../../models/signIn';
import {
  requestSignInCode,
  signInWithCode,
} from '../../services/accountService';
import { snackbarShown } from '../../store/noticesSlice';
import FieldError from '../common/FieldError';
import PillButton from '../common/PillButton';
import CodeField from './CodeField';
import FormIntro from './FormIntro';

const CodeEntryForm = ({ emailField, onStepChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();
  const codeField = useField(parseSignInCode);
  const email = emailField.value;

  const handleSubmit = () =>
    codeField.validate() &&
    request.run(() =>
      dispatch(signInWithCode({ email, code: codeField.value })),
    );

  const handleResend = () =>
    request.run(async () => {
      await dispatch(requestSignInCode(email));
      dispatch(snackbarShown({ messageKey: 'signIn.codeResent' }));
    }, 'resend');

  return (
    <>
      <FormIntro
        icon="mail-open-outline"
        message={t('signIn.codeSent', {
          email,
          minutes: SIGN_IN_CODE_LIFETIME_MIN,
        })}
      />
      <CodeField
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={handleSubmit}
        {...codeField.inputProps}
      />
      <FieldError error={request.errorKey} />
      <PillButton
        label={t('signIn.title')}
        isBusy={request.busyName === 'submit'}
        onPress={handleSubmit}
      />
      <PillButton
        variant="text"
        label={t('signIn.resendCode')}
        isBusy={request.busyName === 'resend'}
        onPress={handleResend}
      />
      <PillButton
        variant="quiet"
        label={t('signIn.changeEmail')}
        disabled={request.isBusy}
        onPress={() => onStepChange('email')}
      />
    </>
  );
};

export default CodeEntryForm;
