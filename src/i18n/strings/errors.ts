import { defineStrings } from '../defineStrings';

export const errors = defineStrings({
  en: {
    packEmpty: 'This ZIP contains no .cube files.',
    packTooLarge:
      'A ZIP can have up to {{entryCount}} files and {{archiveMegabytes}} MB, or {{expandedMegabytes}} MB when unpacked.',
    projectDeleted: 'This project was deleted.',
    referenceUnsupported: 'A reference must be a JPEG, PNG, WebP or HEIC picture.',
    nothingToErase: 'Brush over a part of the image first.',
    modelMissing: 'This version of the app was built without the model {{fileName}}.',
    noSubjectFound: 'No subject found',
    clipLimitExceeded: 'Exporting more than {{limit}} clips needs Pro.',
    templateClipLimit: 'A template takes up to {{limit}} clips. Choose photos for the other slots.',
    audioTrackMissing: 'This file has no sound that this phone can play.',
    codecUnsupported:
      'This phone cannot decode {{codec}}. Convert the clip to H.264 with AAC sound and import it again.',
    encoderUnsupported:
      'This phone cannot encode {{width}} × {{height}} video in this format. Choose another format or resolution.',
    videoTooLarge: 'This video is {{edge}} px on its long edge. The limit is {{maxEdge}} px.',
    videoTrackMissing: 'This file contains no video.',
    assetFailed: '“{{name}}” could not be downloaded. The connection was too slow or was interrupted.',
    assetUnavailable: '“{{name}}” is not ready to download yet. Try again in a few minutes.',
    assetOffline: 'Connect to the internet to download “{{name}}”. After that it works offline.',
    premiumRequired: 'Exporting with {{names}} needs Pro.',
    purchasePending: 'Your purchase is waiting for approval or payment. Pro unlocks once it completes.',
    serverTimeout: 'The server took too long to answer. Try again.',
    serverUnavailable: 'The server cannot be reached. Check your connection and try again.',
    storeUnavailable: 'The store could not complete the request. {{cause}}',
    databaseDamaged:
      'Your library is damaged and cannot be opened. Nothing was deleted. Restore this phone from a backup, or contact support before you reinstall the app.',
    databaseTooNew:
      'Your projects were saved by a newer version of the app. Update the app to open them. Nothing was changed.',
    editStackTooNew:
      'This project was edited in a newer version of the app. Update the app to see and change its edits.',
    fileEmpty: 'This file is empty. If it is stored in the cloud, download it first.',
    fileIsLut: 'This is a LUT. Import it in the $t(luts.title), the cube at the top of the Library.',
    fileTruncated: 'This file is incomplete: its end is missing. Copy or download it again.',
    fileUnreadable: 'This file is damaged, or this phone cannot read it. {{cause}}',
    fileUnsupported: 'This is not a JPEG, PNG, WebP, HEIC or RAW image, or an MP4 or MOV video.',
    rawUnsupported: 'This phone cannot develop this kind of RAW file ({{variant}}), or the file is damaged.',
    cameraTransferFailed:
      'The transfer from the camera stopped. Check the cable and import again: finished files are kept. {{cause}}',
    galleryPermissionDenied: 'Allow access to your photos in Settings to import from and save to your photo library.',
    imageTooLarge: 'This image has {{megapixels}} megapixels. The limit is {{maxMegapixels}} megapixels.',
    lutUnreadable: 'This LUT file could not be read.',
    lutEmpty: '$t(errors.lutUnreadable) It is empty.',
    lutTooLarge: '$t(errors.lutUnreadable) It is larger than {{maxMegabytes}} MB.',
    lutSizeMissing: '$t(errors.lutUnreadable) It is not UTF-8 text with a LUT_3D_SIZE or LUT_1D_SIZE line.',
    lutSizeInvalid:
      '$t(errors.lutUnreadable) {{keyword}} must be a whole number from {{min}} to {{max}}, not “{{received}}”.',
    lutDomainEmpty: '$t(errors.lutUnreadable) Its domain minimum {{min}} must be below the maximum {{max}}.',
    lutLineInvalid:
      '$t(errors.lutUnreadable) Line {{lineNumber}} needs {{expectedCount}} numbers, but has “{{received}}”.',
    lutRowCountWrong: '$t(errors.lutUnreadable) Its size needs {{expectedRowCount}} rows, but it has {{rowCount}}.',
    nameInvalid: 'Enter a name of 1 to {{maxLength}} characters.',
    tooDarkToBalance: 'This is too dark to measure. Pick a brighter gray or white area.',
    unexpected: 'That did not work: {{cause}}',
  },
  es: {
    packEmpty: 'Este ZIP no contiene archivos .cube.',
    packTooLarge:
      'Un ZIP puede tener hasta {{entryCount}} archivos y {{archiveMegabytes}} MB, o {{expandedMegabytes}} MB descomprimido.',
    projectDeleted: 'Este proyecto se eliminó.',
    referenceUnsupported: 'La referencia debe ser una imagen JPEG, PNG, WebP o HEIC.',
    nothingToErase: 'Primero pinta sobre una parte de la imagen.',
    modelMissing: 'Esta versión de la app se creó sin el modelo {{fileName}}.',
    noSubjectFound: 'No se encontró ningún sujeto',
    clipLimitExceeded: 'Exportar más de {{limit}} clips requiere Pro.',
    templateClipLimit: 'Una plantilla admite hasta {{limit}} clips. Elige fotos para los demás huecos.',
    audioTrackMissing: 'Este archivo no tiene sonido que este teléfono pueda reproducir.',
    codecUnsupported:
      'Este teléfono no puede decodificar {{codec}}. Convierte el clip a H.264 con sonido AAC y vuelve a importarlo.',
    encoderUnsupported:
      'Este teléfono no puede codificar vídeo de {{width}} × {{height}} en este formato. Elige otro formato o resolución.',
    videoTooLarge: 'Este vídeo mide {{edge}} px en su lado largo. El límite es de {{maxEdge}} px.',
    videoTrackMissing: 'Este archivo no contiene vídeo.',
    assetFailed: 'No se pudo descargar «{{name}}». La conexión era demasiado lenta o se interrumpió.',
    assetUnavailable: '«{{name}}» aún no se puede descargar. Vuelve a intentarlo en unos minutos.',
    assetOffline: 'Conéctate a internet para descargar «{{name}}». Después funciona sin conexión.',
    premiumRequired: 'Exportar con {{names}} requiere Pro.',
    purchasePending: 'Tu compra está pendiente de aprobación o de pago. Pro se activará cuando se complete.',
    serverTimeout: 'El servidor tardó demasiado en responder. Vuelve a intentarlo.',
    serverUnavailable: 'No se puede conectar con el servidor. Revisa tu conexión y vuelve a intentarlo.',
    storeUnavailable: 'La tienda no pudo completar la solicitud. {{cause}}',
    databaseDamaged:
      'Tu biblioteca está dañada y no se puede abrir. No se ha borrado nada. Restaura una copia de seguridad del teléfono o contacta con soporte antes de reinstalar la app.',
    databaseTooNew:
      'Tus proyectos se guardaron con una versión más reciente. Actualiza la app para abrirlos. No se ha cambiado nada.',
    editStackTooNew:
      'Este proyecto se editó con una versión más reciente. Actualiza la app para ver y cambiar sus ajustes.',
    fileEmpty: 'Este archivo está vacío. Si está en la nube, descárgalo primero.',
    fileIsLut: 'Esto es un LUT. Impórtalo en «$t(luts.title)», el cubo de la parte superior de la Biblioteca.',
    fileTruncated: 'Este archivo está incompleto: le falta el final. Vuelve a copiarlo o descargarlo.',
    fileUnreadable: 'Este archivo está dañado o este teléfono no puede leerlo. {{cause}}',
    fileUnsupported: 'No es una imagen JPEG, PNG, WebP, HEIC o RAW, ni un vídeo MP4 o MOV.',
    rawUnsupported: 'Este teléfono no puede revelar este tipo de RAW ({{variant}}) o el archivo está dañado.',
    cameraTransferFailed:
      'La transferencia desde la cámara se interrumpió. Revisa el cable y vuelve a importar: los archivos completos se conservan. {{cause}}',
    galleryPermissionDenied: 'Permite el acceso a tus fotos en Ajustes para importar y guardar en tu fototeca.',
    imageTooLarge: 'Esta imagen tiene {{megapixels}} megapíxeles. El límite es de {{maxMegapixels}}.',
    lutUnreadable: 'No se pudo leer este archivo LUT.',
    lutEmpty: '$t(errors.lutUnreadable) Está vacío.',
    lutTooLarge: '$t(errors.lutUnreadable) Ocupa más de {{maxMegabytes}} MB.',
    lutSizeMissing: '$t(errors.lutUnreadable) No es texto UTF-8 con una línea LUT_3D_SIZE o LUT_1D_SIZE.',
    lutSizeInvalid: '$t(errors.lutUnreadable) {{keyword}} debe ser un entero de {{min}} a {{max}}, no «{{received}}».',
    lutDomainEmpty: '$t(errors.lutUnreadable) El mínimo del dominio, {{min}}, debe ser menor que el máximo, {{max}}.',
    lutLineInvalid:
      '$t(errors.lutUnreadable) La línea {{lineNumber}} necesita {{expectedCount}} números, pero contiene «{{received}}».',
    lutRowCountWrong:
      '$t(errors.lutUnreadable) Su tamaño requiere {{expectedRowCount}} filas, pero tiene {{rowCount}}.',
    nameInvalid: 'Escribe un nombre de 1 a {{maxLength}} caracteres.',
    tooDarkToBalance: 'Es demasiado oscuro para medirlo. Elige una zona gris o blanca más clara.',
    unexpected: 'No se pudo completar: {{cause}}',
  },
  de: {
    packEmpty: 'Dieses ZIP enthält keine .cube-Dateien.',
    packTooLarge:
      'Ein ZIP darf bis zu {{entryCount}} Dateien und {{archiveMegabytes}} MB haben, entpackt {{expandedMegabytes}} MB.',
    projectDeleted: 'Dieses Projekt wurde gelöscht.',
    referenceUnsupported: 'Eine Referenz muss ein JPEG-, PNG-, WebP- oder HEIC-Bild sein.',
    nothingToErase: 'Übermale zuerst einen Teil des Bildes.',
    modelMissing: 'Diese Version der App wurde ohne das Modell {{fileName}} erstellt.',
    noSubjectFound: 'Kein Motiv gefunden',
    clipLimitExceeded: 'Für den Export von mehr als {{limit}} Clips brauchst du Pro.',
    templateClipLimit: 'Eine Vorlage fasst bis zu {{limit}} Clips. Wähle Fotos für die übrigen Felder.',
    audioTrackMissing: 'Diese Datei enthält keinen Ton, den dieses Gerät abspielen kann.',
    codecUnsupported:
      'Dieses Gerät kann {{codec}} nicht dekodieren. Wandle den Clip in H.264 mit AAC-Ton um und importiere ihn erneut.',
    encoderUnsupported:
      'Dieses Gerät kann {{width}} × {{height}} nicht in diesem Format kodieren. Wähle ein anderes Format oder eine andere Auflösung.',
    videoTooLarge: 'Dieses Video hat {{edge}} px an der langen Kante. Das Limit liegt bei {{maxEdge}} px.',
    videoTrackMissing: 'Diese Datei enthält kein Video.',
    assetFailed: '„{{name}}“ konnte nicht geladen werden. Die Verbindung war zu langsam oder wurde unterbrochen.',
    assetUnavailable: '„{{name}}“ steht noch nicht zum Download bereit. Versuche es in ein paar Minuten erneut.',
    assetOffline: 'Verbinde dich mit dem Internet, um „{{name}}“ zu laden. Danach geht es auch offline.',
    premiumRequired: 'Für den Export mit {{names}} brauchst du Pro.',
    purchasePending: 'Dein Kauf wartet auf Freigabe oder Zahlung. Danach wird Pro freigeschaltet.',
    serverTimeout: 'Der Server hat zu lange gebraucht. Versuche es erneut.',
    serverUnavailable: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    storeUnavailable: 'Der Store konnte die Anfrage nicht abschließen. {{cause}}',
    databaseDamaged:
      'Deine Mediathek ist beschädigt und lässt sich nicht öffnen. Es wurde nichts gelöscht. Stelle ein Backup des Telefons wieder her oder wende dich an den Support, bevor du die App neu installierst.',
    databaseTooNew:
      'Deine Projekte stammen aus einer neueren Version. Aktualisiere die App, um sie zu öffnen. Es wurde nichts geändert.',
    editStackTooNew:
      'Dieses Projekt wurde in einer neueren Version bearbeitet. Aktualisiere die App, um die Bearbeitung zu sehen und zu ändern.',
    fileEmpty: 'Diese Datei ist leer. Falls sie in der Cloud liegt, lade sie zuerst herunter.',
    fileIsLut: 'Das ist eine LUT. Importiere sie unter „$t(luts.title)“, dem Würfel oben in der $t(tabs.library).',
    fileTruncated: 'Diese Datei ist unvollständig: Das Ende fehlt. Kopiere oder lade sie erneut.',
    fileUnreadable: 'Diese Datei ist beschädigt oder auf diesem Gerät nicht lesbar. {{cause}}',
    fileUnsupported: 'Das ist kein JPEG-, PNG-, WebP-, HEIC- oder RAW-Bild und kein MP4- oder MOV-Video.',
    rawUnsupported:
      'Dieses Gerät kann diese RAW-Variante ({{variant}}) nicht entwickeln, oder die Datei ist beschädigt.',
    cameraTransferFailed:
      'Die Übertragung von der Kamera wurde unterbrochen. Prüfe das Kabel und importiere erneut: Fertige Dateien bleiben erhalten. {{cause}}',
    galleryPermissionDenied:
      'Erlaube in den Einstellungen den Zugriff auf deine Fotos, um zu importieren und zu sichern.',
    imageTooLarge: 'Dieses Bild hat {{megapixels}} Megapixel. Das Limit liegt bei {{maxMegapixels}}.',
    lutUnreadable: 'Diese LUT-Datei konnte nicht gelesen werden.',
    lutEmpty: '$t(errors.lutUnreadable) Sie ist leer.',
    lutTooLarge: '$t(errors.lutUnreadable) Sie ist größer als {{maxMegabytes}} MB.',
    lutSizeMissing: '$t(errors.lutUnreadable) Sie ist kein UTF-8-Text mit einer Zeile LUT_3D_SIZE oder LUT_1D_SIZE.',
    lutSizeInvalid:
      '$t(errors.lutUnreadable) {{keyword}} muss eine ganze Zahl von {{min}} bis {{max}} sein, nicht „{{received}}“.',
    lutDomainEmpty:
      '$t(errors.lutUnreadable) Das Minimum {{min}} ihres Wertebereichs muss unter dem Maximum {{max}} liegen.',
    lutLineInvalid:
      '$t(errors.lutUnreadable) Zeile {{lineNumber}} braucht {{expectedCount}} Zahlen, enthält aber „{{received}}“.',
    lutRowCountWrong:
      '$t(errors.lutUnreadable) Ihre Größe erfordert {{expectedRowCount}} Zeilen, sie hat aber {{rowCount}}.',
    nameInvalid: 'Gib einen Namen mit 1 bis {{maxLength}} Zeichen ein.',
    tooDarkToBalance: 'Das ist zu dunkel zum Messen. Wähle eine hellere graue oder weiße Stelle.',
    unexpected: 'Das hat nicht geklappt: {{cause}}',
  },
  ja: {
    packEmpty: 'このZIPには.cubeファイルがありません。',
    packTooLarge: 'ZIPは{{entryCount}}ファイル、{{archiveMegabytes}} MB（展開後{{expandedMegabytes}} MB）までです。',
    projectDeleted: 'このプロジェクトは削除されました。',
    referenceUnsupported: '参考画像にはJPEG、PNG、WebP、HEICを選んでください。',
    nothingToErase: '先に画像の一部を塗ってください。',
    modelMissing: 'このバージョンのアプリにはモデル {{fileName}} が含まれていません。',
    noSubjectFound: '被写体が見つかりません',
    clipLimitExceeded: '{{limit}}クリップを超える書き出しにはProが必要です。',
    templateClipLimit: 'テンプレートに使えるクリップは{{limit}}本までです。残りの枠には写真を選んでください。',
    audioTrackMissing: 'このファイルには再生できる音声がありません。',
    codecUnsupported: 'この端末では{{codec}}を再生できません。H.264とAAC音声に変換してから読み込んでください。',
    encoderUnsupported:
      'この端末では{{width}} × {{height}}の動画をこの形式で書き出せません。形式か解像度を変更してください。',
    videoTooLarge: 'この動画の長辺は{{edge}} pxです。上限は{{maxEdge}} pxです。',
    videoTrackMissing: 'このファイルには映像が含まれていません。',
    assetFailed: '「{{name}}」をダウンロードできませんでした。通信が遅いか、中断されました。',
    assetUnavailable: '「{{name}}」はまだダウンロードできません。数分後にもう一度お試しください。',
    assetOffline: '「{{name}}」のダウンロードには接続が必要です。その後はオフラインでも使えます。',
    premiumRequired: '{{names}}を使った書き出しにはProが必要です。',
    purchasePending: '購入は承認または支払い待ちです。完了するとProが有効になります。',
    serverTimeout: 'サーバーが時間内に応答しませんでした。再試行してください。',
    serverUnavailable: 'サーバーに接続できません。接続を確認して再試行してください。',
    storeUnavailable: 'ストアでリクエストを完了できませんでした。{{cause}}',
    databaseDamaged:
      'ライブラリが破損しているため開けません。データは削除されていません。アプリを再インストールする前に、バックアップから復元するかサポートにお問い合わせください。',
    databaseTooNew:
      'プロジェクトは新しいバージョンで保存されています。アプリを更新してください。データは変更されていません。',
    editStackTooNew:
      'このプロジェクトは新しいバージョンで編集されています。編集内容を表示するにはアプリを更新してください。',
    fileEmpty: 'このファイルは空です。クラウド上にある場合は先にダウンロードしてください。',
    fileIsLut: 'これはLUTです。$t(tabs.library)上部の立方体アイコンから「$t(luts.title)」を開いて読み込んでください。',
    fileTruncated: 'このファイルは途中で切れています。もう一度コピーまたはダウンロードしてください。',
    fileUnreadable: 'ファイルが破損しているか、この端末では読み込めません。{{cause}}',
    fileUnsupported: 'JPEG、PNG、WebP、HEIC、RAWの画像、またはMP4、MOVの動画ではありません。',
    rawUnsupported: 'この種類のRAW（{{variant}}）はこの端末で現像できないか、ファイルが破損しています。',
    cameraTransferFailed:
      'カメラからの転送が中断されました。ケーブルを確認して、もう一度読み込んでください。完了したファイルは保存されています。{{cause}}',
    galleryPermissionDenied: '写真の読み込みと保存を行うには、設定で写真へのアクセスを許可してください。',
    imageTooLarge: 'この画像は{{megapixels}}メガピクセルです。上限は{{maxMegapixels}}メガピクセルです。',
    lutUnreadable: 'このLUTファイルを読み込めませんでした。',
    lutEmpty: '$t(errors.lutUnreadable)ファイルが空です。',
    lutTooLarge: '$t(errors.lutUnreadable){{maxMegabytes}} MBを超えています。',
    lutSizeMissing: '$t(errors.lutUnreadable)LUT_3D_SIZEまたはLUT_1D_SIZEの行を含むUTF-8テキストではありません。',
    lutSizeInvalid:
      '$t(errors.lutUnreadable){{keyword}}は{{min}}〜{{max}}の整数である必要がありますが、「{{received}}」になっています。',
    lutDomainEmpty: '$t(errors.lutUnreadable)入力範囲の最小値{{min}}は最大値{{max}}より小さい必要があります。',
    lutLineInvalid:
      '$t(errors.lutUnreadable){{lineNumber}}行目には数値が{{expectedCount}}個必要ですが、「{{received}}」になっています。',
    lutRowCountWrong:
      '$t(errors.lutUnreadable)このサイズには{{expectedRowCount}}行必要ですが、{{rowCount}}行あります。',
    nameInvalid: '1〜{{maxLength}}文字の名前を入力してください。',
    tooDarkToBalance: '暗すぎて測定できません。もっと明るいグレーか白の部分を選んでください。',
    unexpected: '処理を完了できませんでした: {{cause}}',
  },
});
