import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRequest } from '../../hooks/useRequest';
import {
  confirmVerification,
  sendVerificationEmail,
  signOut,
} from '../../services/accountService';
import { selectEmail } from '../../store/accountSelectors';
import { snackbarShown } from '../../store/noticesSlice';
import FieldError from '../common/FieldError';
import PillButton from '../common/PillButton';
import FormIntro from './FormIntro';

const VerificationForm = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();
  const email = useSelector(selectEmail);
  const isForeground = useSelector(state => state.device.isForeground);

  // The user returns from their mail app. They asked for no check, so a failed one stays silent.
  useEffect(() => {
    if (isForeground) {
      dispatch(confirmVerification()).catch(() => {});
    }
  }, [dispatch, isForeground]);

  const handleResend = () =>
    request.run(async () => {
      await dispatch(sendVerificationEmail());
      dispatch(snackbarShown({ messageKey: 'signIn.linkSent' }));
    }, 'resend');

  return (
    <>
      <FormIntro
        icon="mail-unread-outline"
        message={t('signIn.verifyMessage', { email })}
      />
      <FieldError error={request.errorKey} />
      <PillButton
        label={t('signIn.verified')}
        isBusy={request.busyName === 'submit'}
        onPress={() => request.run(() => dispatch(confirmVerification()))}
      />
      <PillButton
        variant="text"
        label={t('signIn.resendLink')}
        isBusy={request.busyName === 'resend'}
        onPress={handleResend}
      />
      <PillButton
        variant="quiet"
        label={t('signIn.changeEmail')}
        disabled={request.isBusy}
        onPress={() => dispatch(signOut())}
      />
    </>
  );
};

export default VerificationForm;
