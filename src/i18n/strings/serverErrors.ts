import { defineStrings } from '../defineStrings';

export const serverErrors = defineStrings({
  en: {
    eraseRefused: "Couldn't erase this area",
    eraserUnavailable: 'The eraser is not available on our server right now. Try again later.',
    unauthorized: 'Your session has ended. Sign in again.',
    invalidCredentials: 'The email or password is not right.',
    invalidCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
    purchaseRefused: 'The purchase could not be verified. If you were charged, use Restore purchases later.',
    rateLimited: 'Too many attempts. Wait a while, then try again.',
    mailUnavailable: 'The code could not be sent. Check the address, or try again later.',
    internal: 'Our server has a problem. Try again later.',
  },
  es: {
    eraseRefused: 'No se pudo borrar esta zona',
    eraserUnavailable: 'El borrador no está disponible ahora en nuestro servidor. Inténtalo más tarde.',
    unauthorized: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
    invalidCredentials: 'El correo o la contraseña no son correctos.',
    invalidCode: 'El código es incorrecto o ha caducado. Revísalo o pide otro.',
    purchaseRefused: 'No se pudo verificar la compra. Si se te cobró, usa Restaurar compras más tarde.',
    rateLimited: 'Demasiados intentos. Espera un rato y vuelve a intentarlo.',
    mailUnavailable: 'No se pudo enviar el código. Revisa la dirección o inténtalo más tarde.',
    internal: 'Nuestro servidor tiene un problema. Inténtalo más tarde.',
  },
  de: {
    eraseRefused: 'Dieser Bereich konnte nicht entfernt werden',
    eraserUnavailable: 'Der Radierer ist auf unserem Server gerade nicht verfügbar. Versuche es später erneut.',
    unauthorized: 'Deine Sitzung ist abgelaufen. Melde dich erneut an.',
    invalidCredentials: 'E-Mail oder Passwort stimmt nicht.',
    invalidCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    purchaseRefused:
      'Der Kauf konnte nicht bestätigt werden. Falls du bezahlt hast, nutze später „Käufe wiederherstellen“.',
    rateLimited: 'Zu viele Versuche. Warte etwas und versuche es dann erneut.',
    mailUnavailable: 'Der Code konnte nicht gesendet werden. Prüfe die Adresse oder versuche es später.',
    internal: 'Unser Server hat ein Problem. Versuche es später erneut.',
  },
  ja: {
    eraseRefused: 'この範囲は消去できませんでした',
    eraserUnavailable: '現在サーバーで消しゴムを利用できません。しばらくしてからお試しください。',
    unauthorized: 'セッションが終了しました。もう一度サインインしてください。',
    invalidCredentials: 'メールアドレスまたはパスワードが違います。',
    invalidCode: 'コードが違うか、期限が切れています。確認するか、新しいコードを送信してください。',
    purchaseRefused: '購入を確認できませんでした。請求された場合は、後で「購入を復元」をお試しください。',
    rateLimited: '試行回数が多すぎます。しばらくしてから再試行してください。',
    mailUnavailable: 'コードを送信できませんでした。アドレスを確認するか、後で再試行してください。',
    internal: 'サーバーに問題が発生しています。後で再試行してください。',
  },
});
