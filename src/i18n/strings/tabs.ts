import { defineStrings } from '../defineStrings';

export const tabs = defineStrings({
  en: {
    library: 'Library',
    camera: 'Camera',
    templates: 'Templates',
    unavailable: 'Not available in this version.',
  },
  es: {
    library: 'Biblioteca',
    camera: 'Cámara',
    templates: 'Plantillas',
    unavailable: 'No disponible en esta versión.',
  },
  de: {
    library: 'Mediathek',
    camera: 'Kamera',
    templates: 'Vorlagen',
    unavailable: 'In dieser Version nicht verfügbar.',
  },
  ja: {
    library: 'ライブラリ',
    camera: 'カメラ',
    templates: 'テンプレート',
    unavailable: 'このバージョンでは利用できません。',
  },
});
