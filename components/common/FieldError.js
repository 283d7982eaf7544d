import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

/** `error` is a translation key, or undefined for no error. */
const FieldError = ({ error, values }) => {
  const { t } = useTranslation();
  const message = error && t(error, values);
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="captionStrong" color="dangerText">
      {message}
    </AppText>
  ) : null;
};

export default FieldError;
