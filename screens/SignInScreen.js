import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import CodeEntryForm from '../components/account/CodeEntryForm';
import CodeRequestForm from '../components/account/CodeRequestForm';
import PasswordForm from '../components/account/PasswordForm';
import VerificationForm from '../components/account/VerificationForm';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import { useField } from '../hooks/useField';
import { parseEmail } from '../models/accountInput';
import { selectAccountStatus, selectEmail } from '../store/accountSelectors';
import { snackbarShown } from '../store/noticesSlice';
import { settingsChanged } from '../store/settingsSlice';

const STEP_FORMS = {
  email: CodeRequestForm,
  code: CodeEntryForm,
  password: PasswordForm,
  newAccount: PasswordForm,
  unverified: VerificationForm,
};

const TITLE_KEYS = {
  newAccount: 'signIn.createAccount',
  unverified: 'signIn.verifyTitle',
};

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectAccountStatus);
  const email = useSelector(selectEmail);
  const emailField = useField(parseEmail, email ?? '');
  const [chosenStep, setChosenStep] = useState('email');
  const step = status === 'unverified' ? status : chosenStep;
  const Form = STEP_FORMS[step];

  useEffect(() => {
    if (status === 'signedIn') {
      navigation.goBack();
      dispatch(settingsChanged({ hasSeenWelcome: true }));
      dispatch(
        snackbarShown({ messageKey: 'signIn.succeeded', values: { email } }),
      );
    }
  }, [dispatch, email, navigation, status]);

  return (
    <Screen
      title={t(TITLE_KEYS[step] ?? 'signIn.title')}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        {status === 'unavailable' ? (
          <EmptyState
            badgeIcon="cloud-offline"
            message={t('account.unavailable')}
          />
        ) : (
          <Form
            key={step}
            emailField={emailField}
            isNewAccount={step === 'newAccount'}
            onStepChange={setChosenStep}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default SignInScreen;
