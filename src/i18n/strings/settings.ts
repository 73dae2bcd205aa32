import { defineStrings } from '../defineStrings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    subscription: 'Subscription',
    free: 'Free',
    pro: 'Pro',
    activeUntil: 'Pro is active until {{date}}. Change or cancel the renewal in the store where you subscribed.',
    manageSubscription: 'Manage',
    language: 'Language',
    deviceLanguage: 'Device language',
    cache: 'Cache',
    clearCache: 'Clear cache',
    clearCacheMessage:
      'This removes previews, and downloads that no project uses. Your projects and everything they need stay on this phone.',
    licenses: 'Licenses',
  },
  es: {
    title: 'Ajustes',
    subscription: 'Suscripción',
    free: 'Gratis',
    pro: 'Pro',
    activeUntil: 'Pro está activo hasta el {{date}}. Cambia o cancela la renovación en la tienda donde te suscribiste.',
    manageSubscription: 'Gestionar',
    language: 'Idioma',
    deviceLanguage: 'Del dispositivo',
    cache: 'Caché',
    clearCache: 'Vaciar caché',
    clearCacheMessage:
      'Se eliminan las vistas previas y las descargas que ningún proyecto usa. Tus proyectos y todo lo que necesitan se quedan en este teléfono.',
    licenses: 'Licencias',
  },
  de: {
    title: 'Einstellungen',
    subscription: 'Abo',
    free: 'Kostenlos',
    pro: 'Pro',
    activeUntil:
      'Pro ist bis zum {{date}} aktiv. Die Verlängerung änderst oder kündigst du in dem Store, in dem du das Abo abgeschlossen hast.',
    manageSubscription: 'Verwalten',
    language: 'Sprache',
    deviceLanguage: 'Gerätesprache',
    cache: 'Cache',
    clearCache: 'Cache leeren',
    clearCacheMessage:
      'Vorschauen und Downloads, die kein Projekt nutzt, werden entfernt. Deine Projekte und alles, was sie brauchen, bleiben auf diesem Telefon.',
    licenses: 'Lizenzen',
  },
  ja: {
    title: '設定',
    subscription: 'サブスクリプション',
    free: '無料',
    pro: 'Pro',
    activeUntil: 'Proは{{date}}まで有効です。更新の変更や解約は、登録したストアで行えます。',
    manageSubscription: '管理',
    language: '言語',
    deviceLanguage: 'デバイスの言語',
    cache: 'キャッシュ',
    clearCache: 'キャッシュを消去',
    clearCacheMessage:
      'プレビューと、どのプロジェクトも使っていないダウンロードを削除します。プロジェクトと必要なファイルは残ります。',
    licenses: 'ライセンス',
  },
});
