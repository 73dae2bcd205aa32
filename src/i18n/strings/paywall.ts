import { defineStrings } from '../defineStrings';

export const paywall = defineStrings({
  en: {
    title: 'Color Grading Pro',
    listSeparator: ', ',
    limits: {
      photoSize: 'Free exports are up to {{limit}} px on the long edge.',
      videoSize: 'Free video exports are up to {{limit}}p.',
      clipCount: 'A free timeline holds up to {{limit}} clips.',
      captureCount: 'You have used this month’s {{limit}} free captures.',
    },
    benefits: {
      looks: 'Every look in every collection',
      effects: 'Halation, light leaks and all overlays',
      templates: 'Templates, unlimited clips and captures',
      resolution: 'Full-resolution photos and 4K video',
    },
    plans: 'Plans',
    monthly: {
      name: 'Monthly',
      price: '{{price}} / month',
    },
    yearly: {
      name: 'Yearly',
      price: '{{price}} / year',
    },
    saving: 'Save {{percent}}%',
    subscribe: 'Subscribe',
    waiting: 'Waiting for the store…',
    unlock: 'Unlock with Pro',
    exportWithout: 'Export without Pro items',
    omitted: 'This export leaves out {{names}}.',
    restore: 'Restore purchases',
    nothingToRestore:
      'No active subscription was found. If you subscribed with another store account, sign in under Settings.',
    renewalNotice:
      'Billed to your store account. Renews automatically unless you cancel at least 24 hours before the period ends.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  es: {
    title: 'Color Grading Pro',
    listSeparator: ', ',
    limits: {
      photoSize: 'Las exportaciones gratuitas llegan a {{limit}} px en el lado largo.',
      videoSize: 'Las exportaciones de vídeo gratuitas llegan a {{limit}}p.',
      clipCount: 'Una línea de tiempo gratuita admite hasta {{limit}} clips.',
      captureCount: 'Has usado las {{limit}} capturas gratuitas de este mes.',
    },
    benefits: {
      looks: 'Todos los looks de cada colección',
      effects: 'Halación, fugas de luz y todas las superposiciones',
      templates: 'Plantillas, y clips y capturas sin límite',
      resolution: 'Fotos a resolución completa y vídeo 4K',
    },
    plans: 'Planes',
    monthly: {
      name: 'Mensual',
      price: '{{price}} / mes',
    },
    yearly: {
      name: 'Anual',
      price: '{{price}} / año',
    },
    saving: 'Ahorra un {{percent}} %',
    subscribe: 'Suscribirse',
    waiting: 'Esperando a la tienda…',
    unlock: 'Desbloquear con Pro',
    exportWithout: 'Exportar sin elementos Pro',
    omitted: 'Esta exportación no incluye {{names}}.',
    restore: 'Restaurar compras',
    nothingToRestore:
      'No se encontró ninguna suscripción activa. Si te suscribiste con otra cuenta de la tienda, inicia sesión en Ajustes.',
    renewalNotice:
      'Se cobra a tu cuenta de la tienda. Se renueva automáticamente salvo que canceles al menos 24 horas antes del fin del periodo.',
    terms: 'Condiciones de uso',
    privacy: 'Privacidad',
  },
  de: {
    title: 'Color Grading Pro',
    listSeparator: ', ',
    limits: {
      photoSize: 'Kostenlose Exporte haben bis zu {{limit}} px an der langen Kante.',
      videoSize: 'Kostenlose Videoexporte haben bis zu {{limit}}p.',
      clipCount: 'Eine kostenlose Timeline fasst bis zu {{limit}} Clips.',
      captureCount: 'Du hast die {{limit}} kostenlosen Aufnahmen dieses Monats verbraucht.',
    },
    benefits: {
      looks: 'Alle Looks aller Kollektionen',
      effects: 'Halation, Lichteinfall und alle Overlays',
      templates: 'Vorlagen, unbegrenzte Clips und Aufnahmen',
      resolution: 'Fotos in voller Auflösung und 4K-Video',
    },
    plans: 'Abos',
    monthly: {
      name: 'Monatlich',
      price: '{{price}} / Monat',
    },
    yearly: {
      name: 'Jährlich',
      price: '{{price}} / Jahr',
    },
    saving: 'Spare {{percent}} %',
    subscribe: 'Abonnieren',
    waiting: 'Warten auf den Store …',
    unlock: 'Mit Pro freischalten',
    exportWithout: 'Ohne Pro-Inhalte exportieren',
    omitted: 'Dieser Export lässt {{names}} weg.',
    restore: 'Käufe wiederherstellen',
    nothingToRestore:
      'Es wurde kein aktives Abo gefunden. Hast du es mit einem anderen Store-Konto abgeschlossen, melde dich in den Einstellungen an.',
    renewalNotice:
      'Die Abrechnung erfolgt über dein Store-Konto. Das Abo verlängert sich, wenn du nicht mindestens 24 Stunden vor Ablauf kündigst.',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
  },
  ja: {
    title: 'Color Grading Pro',
    listSeparator: '、',
    limits: {
      photoSize: '無料版の書き出しは長辺{{limit}} pxまでです。',
      videoSize: '無料版の動画の書き出しは{{limit}}pまでです。',
      clipCount: '無料版のタイムラインは{{limit}}クリップまでです。',
      captureCount: '今月の無料撮影{{limit}}回を使い切りました。',
    },
    benefits: {
      looks: '全コレクションのすべてのルック',
      effects: 'ハレーション、光漏れ、全オーバーレイ',
      templates: '全テンプレート、クリップ数と撮影が無制限',
      resolution: 'フル解像度の写真と4K動画',
    },
    plans: 'プラン',
    monthly: {
      name: '月額',
      price: '{{price}}／月',
    },
    yearly: {
      name: '年額',
      price: '{{price}}／年',
    },
    saving: '{{percent}}%お得',
    subscribe: '登録する',
    waiting: 'ストアの応答を待っています…',
    unlock: 'Proでロックを解除',
    exportWithout: 'Proアイテムなしで書き出す',
    omitted: 'この書き出しには{{names}}は含まれません。',
    restore: '購入を復元',
    nothingToRestore:
      '有効なサブスクリプションが見つかりません。別のストアアカウントで登録した場合は、設定からサインインしてください。',
    renewalNotice: 'ストアのアカウントに請求されます。期間終了の24時間前までに解約しない限り、自動的に更新されます。',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
  },
});
