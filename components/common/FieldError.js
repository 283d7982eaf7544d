import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

/** `error` is a translation key, or undefined for no error. */
const FieldError = ({ error, values }) => {
  const { t } = useTranslation();
  const message = error && t(error, values);

  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText role="alert" variant="captionStrong" color="dangerText">
      {message}
    </AppText>
  ) : null;
};

export default FieldError;
