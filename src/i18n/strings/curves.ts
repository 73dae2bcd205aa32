import { defineStrings } from '../defineStrings';

export const curves = defineStrings({
  en: {
    title: 'Curves',
    graph: '{{channel}} curve',
    reset: 'Reset curve',
    channels: {
      rgb: 'RGB',
      r: 'Red',
      g: 'Green',
      b: 'Blue',
    },
  },
  es: {
    title: 'Curvas',
    graph: 'Curva: {{channel}}',
    reset: 'Restablecer curva',
    channels: {
      rgb: 'RGB',
      r: 'Rojo',
      g: 'Verde',
      b: 'Azul',
    },
  },
  de: {
    title: 'Kurven',
    graph: 'Kurve: {{channel}}',
    reset: 'Kurve zurücksetzen',
    channels: {
      rgb: 'RGB',
      r: 'Rot',
      g: 'Grün',
      b: 'Blau',
    },
  },
  ja: {
    title: 'カーブ',
    graph: '{{channel}}カーブ',
    reset: 'カーブをリセット',
    channels: {
      rgb: 'RGB',
      r: 'レッド',
      g: 'グリーン',
      b: 'ブルー',
    },
  },
});
