import { ApiError, CODE_LIFETIME_MINUTES } from '@color-grading/contract';
import type { ServerServices } from '../ServerServices';

const ENGLISH = {
  signIn: 'Your Color Grading sign-in code',
  setPassword: 'Your code to set a Color Grading password',
  notice: `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. Never share it. If you did not ask for it, ignore this message.`,
};

const TRANSLATIONS = new Map(
  Object.entries({
    es: {
      signIn: 'Tu código de acceso a Color Grading',
      setPassword: 'Tu código para establecer una contraseña de Color Grading',
      notice: `Escríbelo en la app antes de ${CODE_LIFETIME_MINUTES} minutos. No lo compartas. Si no lo pediste, ignora este mensaje.`,
    },
    de: {
      signIn: 'Dein Anmeldecode für Color Grading',
      setPassword: 'Dein Code zum Festlegen eines Passworts für Color Grading',
      notice: `Gib ihn innerhalb von ${CODE_LIFETIME_MINUTES} Minuten in der App ein. Gib ihn nie weiter. Falls du ihn nicht angefordert hast, ignoriere diese Nachricht.`,
    },
    ja: {
      signIn: 'Color Gradingのサインインコード',
      setPassword: 'Color Gradingのパスワード設定コード',
      notice: `${CODE_LIFETIME_MINUTES}分以内にアプリで入力してください。他人には教えないでください。心当たりがない場合は、このメールを無視してください。`,
    },
  }),
);

interface CodeMail {
  email: string;
  code: string;
  purpose: 'signIn' | 'setPassword';
  language?: string;
}

export async function sendCodeMail(
  { config, logger, mailTransport }: ServerServices,
  { email, code, purpose, language = 'en' }: CodeMail,
): Promise<void> {
  const strings = TRANSLATIONS.get(language) ?? ENGLISH;
  const subject = strings[purpose];
  const text = [subject, code, strings.notice].join('\n\n');
  try {
    await mailTransport.sendMail({
      from: config.MAIL_FROM,
      to: email,
      subject,
      text,
      textEncoding: 'quoted-printable',
    });
  } catch (error) {
    logger.error({ err: error }, 'The SMTP server did not accept a message');
    throw new ApiError('mailUnavailable', 'The code could not be sent');
  }
}
