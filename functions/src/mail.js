import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MIN } from '../../models/signIn';
import { getTranslator } from './translation';

export const smtpUrl = defineSecret('SMTP_URL');

const mailFrom = defineString('MAIL_FROM', {
  description: 'The address that sends sign-in codes',
});

export const sendSignInCode = async ({ email, code, language }) => {
  const t = await getTranslator(language);
  const duration = t('time.minutes', { count: SIGN_IN_CODE_LIFETIME_MIN });
  await createTransport(smtpUrl.value()).sendMail({
    from: { name: t('appName'), address: mailFrom.value() },
    to: { name: '', address: email },
    subject: t('signInMail.subject', { code }),
    text: [
      t('signInMail.instruction'),
      code,
      t('signInMail.validity', { duration }),
      t('signInMail.unexpected'),
    ].join('\n\n'),
  });
};
