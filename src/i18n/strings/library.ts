import { defineStrings } from '../defineStrings';

export const library = defineStrings({
  en: {
    emptyTitle: 'No projects yet',
    emptyMessage: 'Import a photo or shoot one to start grading. Your originals are never changed.',
    editDate: '{{date, datetime(dateStyle: medium)}}',
    tileLabel: '{{name}}, {{type}}, edited {{date}}',
    types: {
      photo: 'Photo',
      video: 'Video',
      timeline: 'Timeline',
      template: 'Template',
    },
    deleteTitle_one: 'Delete this project?',
    deleteTitle_other: 'Delete {{count}} projects?',
    deleteMessage: 'The edits and the app’s copy are removed for good. Your photo library is not changed.',
  },
  es: {
    emptyTitle: 'Aún no hay proyectos',
    emptyMessage: 'Importa o haz una foto para empezar. Tus originales nunca se modifican.',
    editDate: '{{date, datetime(dateStyle: medium)}}',
    tileLabel: '{{name}}, {{type}}, editado el {{date}}',
    types: {
      photo: 'Foto',
      video: 'Vídeo',
      timeline: 'Línea de tiempo',
      template: 'Plantilla',
    },
    deleteTitle_one: '¿Eliminar este proyecto?',
    deleteTitle_other: '¿Eliminar {{count}} proyectos?',
    deleteMessage: 'Los ajustes y la copia de la app se eliminan para siempre. Tu fototeca no cambia.',
  },
  de: {
    emptyTitle: 'Noch keine Projekte',
    emptyMessage: 'Importiere ein Foto oder nimm eines auf. Deine Originale bleiben unverändert.',
    editDate: '{{date, datetime(dateStyle: medium)}}',
    tileLabel: '{{name}}, {{type}}, bearbeitet am {{date}}',
    types: {
      photo: 'Foto',
      video: 'Video',
      timeline: 'Timeline',
      template: 'Vorlage',
    },
    deleteTitle_one: 'Dieses Projekt löschen?',
    deleteTitle_other: '{{count}} Projekte löschen?',
    deleteMessage:
      'Die Bearbeitung und die Kopie in der App werden endgültig gelöscht. Deine Fotomediathek bleibt unverändert.',
  },
  ja: {
    emptyTitle: 'プロジェクトはまだありません',
    emptyMessage: '写真を読み込むか撮影して始めましょう。オリジナルは変更されません。',
    editDate: '{{date, datetime(dateStyle: medium)}}',
    tileLabel: '{{name}}、{{type}}、{{date}}に編集',
    types: {
      photo: '写真',
      video: 'ビデオ',
      timeline: 'タイムライン',
      template: 'テンプレート',
    },
    deleteTitle_one: 'このプロジェクトを削除しますか?',
    deleteTitle_other: '{{count}}件のプロジェクトを削除しますか?',
    deleteMessage: '編集内容とアプリ内のコピーは完全に削除されます。写真ライブラリは変更されません。',
  },
});
