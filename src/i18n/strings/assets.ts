import { defineStrings } from '../defineStrings';

export const assets = defineStrings({
  en: {
    locked: 'Needs Pro to export',
    remote: 'Not downloaded',
    downloading: 'Downloading',
    failed: 'Download failed. Tap to try again.',
  },
  es: {
    locked: 'Requiere Pro para exportar',
    remote: 'Sin descargar',
    downloading: 'Descargando',
    failed: 'La descarga falló. Toca para reintentar.',
  },
  de: {
    locked: 'Export nur mit Pro',
    remote: 'Nicht geladen',
    downloading: 'Wird geladen',
    failed: 'Download fehlgeschlagen. Zum Wiederholen tippen.',
  },
  ja: {
    locked: '書き出しにはProが必要',
    remote: '未ダウンロード',
    downloading: 'ダウンロード中',
    failed: 'ダウンロードに失敗しました。タップして再試行してください。',
  },
});
