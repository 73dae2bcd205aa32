import { defineStrings } from '../defineStrings';

export const looks = defineStrings({
  en: {
    title: 'Looks',
    none: 'None',
    strength: 'Strength',
    collections: {
      all: 'All',
      user: 'My LUTs',
      film: 'Film',
      cinematic: 'Cinematic',
      moody: 'Moody',
      travel: 'Travel',
      portrait: 'Portrait',
      monochrome: 'Black & White',
    },
  },
  es: {
    title: 'Looks',
    none: 'Ninguno',
    strength: 'Fuerza',
    collections: {
      all: 'Todos',
      user: 'Mis LUT',
      film: 'Película',
      cinematic: 'Cine',
      moody: 'Melancólico',
      travel: 'Viajes',
      portrait: 'Retrato',
      monochrome: 'Blanco y negro',
    },
  },
  de: {
    title: 'Looks',
    none: 'Ohne',
    strength: 'Stärke',
    collections: {
      all: 'Alle',
      user: 'Meine LUTs',
      film: 'Film',
      cinematic: 'Kino',
      moody: 'Düster',
      travel: 'Reise',
      portrait: 'Porträt',
      monochrome: 'Schwarzweiß',
    },
  },
  ja: {
    title: 'ルック',
    none: 'なし',
    strength: '強さ',
    collections: {
      all: 'すべて',
      user: 'マイLUT',
      film: 'フィルム',
      cinematic: 'シネマ',
      moody: 'ムーディー',
      travel: 'トラベル',
      portrait: 'ポートレート',
      monochrome: 'モノクロ',
    },
  },
});
