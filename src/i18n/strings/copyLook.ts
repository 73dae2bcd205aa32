import { defineStrings } from '../defineStrings';

export const copyLook = defineStrings({
  en: {
    title: 'Copy look',
    paste: 'Paste look',
    copy: 'Copy',
    exclusions: 'Masks, Lab FX, layers and the crop are not copied.',
    parts: {
      look: 'Look and strength',
      exposure: 'Exposure',
      whiteBalance: 'White balance',
      otherAdjustments: 'Other adjustments',
      curves: 'Curves',
      hsl: 'HSL',
      splitTone: 'Split Tone',
    },
  },
  es: {
    title: 'Copiar look',
    paste: 'Pegar look',
    copy: 'Copiar',
    exclusions: 'No se copian las máscaras, Lab FX, las capas ni el recorte.',
    parts: {
      look: 'Look y fuerza',
      exposure: 'Exposición',
      whiteBalance: 'Balance de blancos',
      otherAdjustments: 'Otros ajustes',
      curves: 'Curvas',
      hsl: 'HSL',
      splitTone: 'Virado',
    },
  },
  de: {
    title: 'Look kopieren',
    paste: 'Look einsetzen',
    copy: 'Kopieren',
    exclusions: 'Masken, Lab FX, Ebenen und der Zuschnitt werden nicht kopiert.',
    parts: {
      look: 'Look und Stärke',
      exposure: 'Belichtung',
      whiteBalance: 'Weißabgleich',
      otherAdjustments: 'Weitere Anpassungen',
      curves: 'Kurven',
      hsl: 'HSL',
      splitTone: 'Teiltonung',
    },
  },
  ja: {
    title: 'ルックをコピー',
    paste: 'ルックをペースト',
    copy: 'コピー',
    exclusions: 'マスク、Lab FX、レイヤー、切り抜きはコピーされません。',
    parts: {
      look: 'ルックと強さ',
      exposure: '露出',
      whiteBalance: 'ホワイトバランス',
      otherAdjustments: 'その他の調整',
      curves: 'カーブ',
      hsl: 'HSL',
      splitTone: '明暗別色補正',
    },
  },
});
