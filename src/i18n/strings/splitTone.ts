import { defineStrings } from '../defineStrings';

export const splitTone = defineStrings({
  en: {
    title: 'Split Tone',
    balance: 'Balance',
    zones: {
      shadow: 'Shadows',
      highlight: 'Highlights',
    },
  },
  es: {
    title: 'Virado',
    balance: 'Equilibrio',
    zones: {
      shadow: 'Sombras',
      highlight: 'Luces',
    },
  },
  de: {
    title: 'Teiltonung',
    balance: 'Abgleich',
    zones: {
      shadow: 'Tiefen',
      highlight: 'Lichter',
    },
  },
  ja: {
    title: '明暗別色補正',
    balance: 'バランス',
    zones: {
      shadow: 'シャドウ',
      highlight: 'ハイライト',
    },
  },
});
