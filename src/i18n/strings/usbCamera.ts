import { defineStrings } from '../defineStrings';

export const usbCamera = defineStrings({
  en: {
    title: 'USB camera',
    selectAll: 'Select all',
    selectNone: 'Select none',
    finished: 'Import finished',
    skipped_one: '{{count}} file was skipped because it is already in your Library.',
    skipped_other: '{{count}} files were skipped because they are already in your Library.',
    empty: {
      disconnected: {
        title: 'Connect your camera',
        message: 'Plug in a camera or a card reader, and switch the camera on.',
      },
      denied: {
        title: 'No access to the camera',
        message: 'Allow access to files on connected cameras in Settings.',
      },
      failed: {
        title: 'The camera did not respond',
        message: 'Set its USB mode to PTP or MTP, then plug it in again.',
      },
      ready: {
        title: 'Nothing to import',
        message: 'Check that the camera has a memory card with photos on it.',
      },
    },
  },
  es: {
    title: 'Cámara USB',
    selectAll: 'Elegir todo',
    selectNone: 'Quitar todo',
    finished: 'Importación terminada',
    skipped_one: 'Se omitió {{count}} archivo porque ya está en tu biblioteca.',
    skipped_other: 'Se omitieron {{count}} archivos porque ya están en tu biblioteca.',
    empty: {
      disconnected: {
        title: 'Conecta tu cámara',
        message: 'Conecta una cámara o un lector de tarjetas y enciende la cámara.',
      },
      denied: {
        title: 'Sin acceso a la cámara',
        message: 'Permite en Ajustes el acceso a los archivos de las cámaras conectadas.',
      },
      failed: {
        title: 'La cámara no responde',
        message: 'Cambia su modo USB a PTP o MTP y vuelve a conectarla.',
      },
      ready: {
        title: 'No hay nada que importar',
        message: 'Comprueba que la cámara tenga una tarjeta con fotos.',
      },
    },
  },
  de: {
    title: 'USB-Kamera',
    selectAll: 'Alle wählen',
    selectNone: 'Keine wählen',
    finished: 'Import abgeschlossen',
    skipped_one: '{{count}} Datei wurde übersprungen, weil sie schon in deiner Bibliothek ist.',
    skipped_other: '{{count}} Dateien wurden übersprungen, weil sie schon in deiner Bibliothek sind.',
    empty: {
      disconnected: {
        title: 'Schließe deine Kamera an',
        message: 'Verbinde eine Kamera oder ein Kartenlesegerät und schalte die Kamera ein.',
      },
      denied: {
        title: 'Kein Zugriff auf die Kamera',
        message: 'Erlaube in den Einstellungen den Zugriff auf Dateien angeschlossener Kameras.',
      },
      failed: {
        title: 'Die Kamera antwortet nicht',
        message: 'Stelle ihren USB-Modus auf PTP oder MTP und schließe sie erneut an.',
      },
      ready: {
        title: 'Nichts zu importieren',
        message: 'Prüfe, ob eine Speicherkarte mit Fotos in der Kamera steckt.',
      },
    },
  },
  ja: {
    title: 'USBカメラ',
    selectAll: 'すべて選択',
    selectNone: '選択を解除',
    finished: '読み込みが完了しました',
    skipped_one: 'ライブラリに既にある{{count}}件のファイルをスキップしました。',
    skipped_other: 'ライブラリに既にある{{count}}件のファイルをスキップしました。',
    empty: {
      disconnected: {
        title: 'カメラを接続してください',
        message: 'カメラまたはカードリーダーを接続し、カメラの電源を入れてください。',
      },
      denied: {
        title: 'カメラにアクセスできません',
        message: '設定で、接続したカメラのファイルへのアクセスを許可してください。',
      },
      failed: {
        title: 'カメラが応答しません',
        message: 'USBモードをPTPまたはMTPにして、接続し直してください。',
      },
      ready: {
        title: '読み込める項目がありません',
        message: '写真の入ったメモリーカードがカメラにあるか確認してください。',
      },
    },
  },
});
