import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useField, validateFields } from '../../hooks/useField';
import { useRequest } from '../../hooks/useRequest';
import { parseNewPassword, parsePassword } from '../../models/accountInput';
import {
  createAccount,
  sendPasswordReset,
  signInWithPassword,
} from '../../services/accountService';
import Banner from '../common/Banner';
import FieldError from '../common/FieldError';
import InlineButton from '../common/InlineButton';
import PillButton from '../common/PillButton';
import TextField from '../common/TextField';
import WrapRow from '../common/WrapRow';
import EmailField from './EmailField';

/** Signs in, or with isNewAccount creates an account. */
const PasswordForm = ({ emailField, isNewAccount, onStepChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();
  const passwordInput = useRef(null);
  const passwordField = useField(
    isNewAccount ? parseNewPassword : parsePassword,
  );
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [resetEmail, setResetEmail] = useState(null);
  const email = emailField.value;
  const submitLogin = isNewAccount ? createAccount : signInWithPassword;

  const handleSubmit = () =>
    validateFields(emailField, passwordField) &&
    request.run(() =>
      dispatch(submitLogin({ email, password: passwordField.value })),
    );

  const handleReset = () =>
    emailField.validate() &&
    request.run(async () => {
      await dispatch(sendPasswordReset(email));
      setResetEmail(email);
    });

  return (
    <>
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...emailField.inputProps}
      />
      <TextField
        ref={passwordInput}
        label={t('signIn.password')}
        secureTextEntry={!isPasswordShown}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
        {...passwordField.inputProps}
      />
      <WrapRow isSpread>
        <InlineButton
          icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
          label={
            isPasswordShown
              ? t('signIn.hidePassword')
              : t('signIn.showPassword')
          }
          onPress={() => setIsPasswordShown(!isPasswordShown)}
        />
        {!isNewAccount && (
          <InlineButton
            variant="strong"
            color="primary"
            label={t('signIn.forgotPassword')}
            onPress={handleReset}
          />
        )}
      </WrapRow>
      {resetEmail && (
        <Banner
          tone="neutral"
          icon="mail-outline"
          message={t('signIn.resetSent', { email: resetEmail })}
        />
      )}
      <FieldError error={request.errorKey} />
      <PillButton
        label={isNewAccount ? t('signIn.createAccount') : t('signIn.title')}
        isBusy={request.isBusy}
        onPress={handleSubmit}
      />
      <PillButton
        variant="text"
        label={
          isNewAccount ? t('signIn.haveAccount') : t('signIn.createAccount')
        }
        disabled={request.isBusy}
        onPress={() => onStepChange(isNewAccount ? 'password' : 'newAccount')}
      />
      <PillButton
        variant="quiet"
        label={t('signIn.useCode')}
        disabled={request.isBusy}
        onPress={() => onStepChange('email')}
      />
    </>
  );
};

export default PasswordForm;
