import { defineStrings } from '../defineStrings';

export const tabs = defineStrings({
  en: {
    library: 'Library',
    camera: 'Camera',
    templates: 'Templates',
  },
  es: {
    library: 'Biblioteca',
    camera: 'Cámara',
    templates: 'Plantillas',
  },
  de: {
    library: 'Mediathek',
    camera: 'Kamera',
    templates: 'Vorlagen',
  },
  ja: {
    library: 'ライブラリ',
    camera: 'カメラ',
    templates: 'テンプレート',
  },
});
