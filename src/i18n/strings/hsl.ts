import { defineStrings } from '../defineStrings';

export const hsl = defineStrings({
  en: {
    title: 'HSL',
    components: {
      h: 'Hue',
      s: 'Saturation',
      l: 'Luminance',
    },
    bands: {
      red: 'Red',
      orange: 'Orange',
      yellow: 'Yellow',
      green: 'Green',
      aqua: 'Aqua',
      blue: 'Blue',
      purple: 'Purple',
      magenta: 'Magenta',
    },
  },
  es: {
    title: 'HSL',
    components: {
      h: 'Tono',
      s: 'Saturación',
      l: 'Luminancia',
    },
    bands: {
      red: 'Rojo',
      orange: 'Naranja',
      yellow: 'Amarillo',
      green: 'Verde',
      aqua: 'Aguamarina',
      blue: 'Azul',
      purple: 'Púrpura',
      magenta: 'Magenta',
    },
  },
  de: {
    title: 'HSL',
    components: {
      h: 'Farbton',
      s: 'Sättigung',
      l: 'Luminanz',
    },
    bands: {
      red: 'Rot',
      orange: 'Orange',
      yellow: 'Gelb',
      green: 'Grün',
      aqua: 'Aquamarin',
      blue: 'Blau',
      purple: 'Lila',
      magenta: 'Magenta',
    },
  },
  ja: {
    title: 'HSL',
    components: {
      h: '色相',
      s: '彩度',
      l: '輝度',
    },
    bands: {
      red: 'レッド',
      orange: 'オレンジ',
      yellow: 'イエロー',
      green: 'グリーン',
      aqua: 'アクア',
      blue: 'ブルー',
      purple: 'パープル',
      magenta: 'マゼンタ',
    },
  },
});
