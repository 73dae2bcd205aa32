import { defineStrings } from '../defineStrings';

export const errors = defineStrings({
  en: {
    databaseTooNew:
      'Your projects were saved by a newer version of the app. Update the app to open them. Nothing was changed.',
    editStackTooNew:
      'This project was edited in a newer version of the app. Update the app to see and change its edits.',
    fileEmpty: 'This file is empty. If it is stored in the cloud, download it first.',
    fileTruncated: 'This file is incomplete: its end is missing. Copy or download it again.',
    fileUnreadable: 'This file is damaged, or this phone cannot read it. {{cause}}',
    fileUnsupported: 'This is not a JPEG, PNG, WebP or HEIC image.',
    galleryPermissionDenied: 'Allow access to your photos in Settings to import from and save to your photo library.',
    imageTooLarge: 'This image has {{megapixels}} megapixels. The limit is {{maxMegapixels}} megapixels.',
    lutUnreadable: 'This LUT file could not be read. {{cause}}.',
    nameInvalid: 'Enter a name of 1 to {{maxLength}} characters.',
    tooDarkToBalance: 'This is too dark to measure. Pick a brighter gray or white area.',
    unexpected: 'That did not work: {{cause}}',
  },
  es: {
    databaseTooNew:
      'Tus proyectos se guardaron con una versión más reciente. Actualiza la app para abrirlos. No se ha cambiado nada.',
    editStackTooNew:
      'Este proyecto se editó con una versión más reciente. Actualiza la app para ver y cambiar sus ajustes.',
    fileEmpty: 'Este archivo está vacío. Si está en la nube, descárgalo primero.',
    fileTruncated: 'Este archivo está incompleto: le falta el final. Vuelve a copiarlo o descargarlo.',
    fileUnreadable: 'Este archivo está dañado o este teléfono no puede leerlo. {{cause}}',
    fileUnsupported: 'No es una imagen JPEG, PNG, WebP ni HEIC.',
    galleryPermissionDenied: 'Permite el acceso a tus fotos en Ajustes para importar y guardar en tu fototeca.',
    imageTooLarge: 'Esta imagen tiene {{megapixels}} megapíxeles. El límite es de {{maxMegapixels}}.',
    lutUnreadable: 'No se pudo leer este archivo LUT. {{cause}}.',
    nameInvalid: 'Escribe un nombre de 1 a {{maxLength}} caracteres.',
    tooDarkToBalance: 'Es demasiado oscuro para medirlo. Elige una zona gris o blanca más clara.',
    unexpected: 'No se pudo completar: {{cause}}',
  },
  de: {
    databaseTooNew:
      'Deine Projekte stammen aus einer neueren Version. Aktualisiere die App, um sie zu öffnen. Es wurde nichts geändert.',
    editStackTooNew:
      'Dieses Projekt wurde in einer neueren Version bearbeitet. Aktualisiere die App, um die Bearbeitung zu sehen und zu ändern.',
    fileEmpty: 'Diese Datei ist leer. Falls sie in der Cloud liegt, lade sie zuerst herunter.',
    fileTruncated: 'Diese Datei ist unvollständig: Das Ende fehlt. Kopiere oder lade sie erneut.',
    fileUnreadable: 'Diese Datei ist beschädigt oder auf diesem Gerät nicht lesbar. {{cause}}',
    fileUnsupported: 'Das ist kein JPEG-, PNG-, WebP- oder HEIC-Bild.',
    galleryPermissionDenied:
      'Erlaube in den Einstellungen den Zugriff auf deine Fotos, um zu importieren und zu sichern.',
    imageTooLarge: 'Dieses Bild hat {{megapixels}} Megapixel. Das Limit liegt bei {{maxMegapixels}}.',
    lutUnreadable: 'Diese LUT-Datei konnte nicht gelesen werden. {{cause}}.',
    nameInvalid: 'Gib einen Namen mit 1 bis {{maxLength}} Zeichen ein.',
    tooDarkToBalance: 'Das ist zu dunkel zum Messen. Wähle eine hellere graue oder weiße Stelle.',
    unexpected: 'Das hat nicht geklappt: {{cause}}',
  },
  ja: {
    databaseTooNew:
      'プロジェクトは新しいバージョンで保存されています。アプリを更新してください。データは変更されていません。',
    editStackTooNew:
      'このプロジェクトは新しいバージョンで編集されています。編集内容を表示するにはアプリを更新してください。',
    fileEmpty: 'このファイルは空です。クラウド上にある場合は先にダウンロードしてください。',
    fileTruncated: 'このファイルは途中で切れています。もう一度コピーまたはダウンロードしてください。',
    fileUnreadable: 'ファイルが破損しているか、この端末では読み込めません。{{cause}}',
    fileUnsupported: 'JPEG、PNG、WebP、HEICの画像ではありません。',
    galleryPermissionDenied: '写真の読み込みと保存を行うには、設定で写真へのアクセスを許可してください。',
    imageTooLarge: 'この画像は{{megapixels}}メガピクセルです。上限は{{maxMegapixels}}メガピクセルです。',
    lutUnreadable: 'このLUTファイルを読み込めませんでした。{{cause}}',
    nameInvalid: '1〜{{maxLength}}文字の名前を入力してください。',
    tooDarkToBalance: '暗すぎて測定できません。もっと明るいグレーか白の部分を選んでください。',
    unexpected: '処理を完了できませんでした: {{cause}}',
  },
});
