import { defineStrings } from '../defineStrings';

export const raw = defineStrings({
  en: {
    label: 'RAW',
    switch: 'File to edit',
    preview: 'Camera preview',
    embeddedLabel: 'Embedded JPEG',
    embeddedIn: 'Embedded JPEG from {{variant}}',
    embeddedOffer:
      'You can edit the JPEG that the camera embedded instead. It holds less highlight and shadow detail, and may be smaller.',
    useEmbedded: 'Use embedded JPEG',
  },
  es: {
    label: 'RAW',
    switch: 'Archivo que se edita',
    preview: 'Vista previa de la cámara',
    embeddedLabel: 'JPEG incrustado',
    embeddedIn: 'JPEG incrustado de {{variant}}',
    embeddedOffer:
      'Puedes editar el JPEG que incrustó la cámara. Tiene menos detalle en luces y sombras, y puede ser más pequeño.',
    useEmbedded: 'Usar el JPEG incrustado',
  },
  de: {
    label: 'RAW',
    switch: 'Zu bearbeitende Datei',
    preview: 'Kameravorschau',
    embeddedLabel: 'Eingebettetes JPEG',
    embeddedIn: 'Eingebettetes JPEG aus {{variant}}',
    embeddedOffer:
      'Du kannst stattdessen das von der Kamera eingebettete JPEG bearbeiten. Es hat weniger Details in Lichtern und Tiefen und ist eventuell kleiner.',
    useEmbedded: 'Eingebettetes JPEG verwenden',
  },
  ja: {
    label: 'RAW',
    switch: '編集するファイル',
    preview: 'カメラのプレビュー',
    embeddedLabel: '埋め込みJPEG',
    embeddedIn: '{{variant}}の埋め込みJPEG',
    embeddedOffer:
      '代わりにカメラが埋め込んだJPEGを編集できます。ハイライトとシャドウの情報が少なく、サイズが小さい場合があります。',
    useEmbedded: '埋め込みJPEGを使う',
  },
});
