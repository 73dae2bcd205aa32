import { defineStrings } from '../defineStrings';

export const editor = defineStrings({
  en: {
    canvas: 'Edited image',
    canvasHint: 'Hold to see the original. Pinch to zoom.',
    original: 'Original',
    undo: 'Undo',
    redo: 'Redo',
    hasChanges: 'Has changes',
  },
  es: {
    canvas: 'Imagen editada',
    canvasHint: 'Mantén pulsado para ver el original. Pellizca para ampliar.',
    original: 'Original',
    undo: 'Deshacer',
    redo: 'Rehacer',
    hasChanges: 'Tiene cambios',
  },
  de: {
    canvas: 'Bearbeitetes Bild',
    canvasHint: 'Halten zeigt das Original. Mit zwei Fingern zoomen.',
    original: 'Original',
    undo: 'Widerrufen',
    redo: 'Wiederholen',
    hasChanges: 'Enthält Änderungen',
  },
  ja: {
    canvas: '編集中の画像',
    canvasHint: '長押しでオリジナルを表示、ピンチで拡大します。',
    original: 'オリジナル',
    undo: '取り消す',
    redo: 'やり直す',
    hasChanges: '変更あり',
  },
});
