import type * as Documents from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileSystem } from '../services/FileSystem';
import type { PickedFile } from '../services/PickedFile';
import type { DocumentPicker } from '../services/Services';
import { toReadablePath } from './fileSystem';

export function createDocumentPicker(documents: typeof Documents, fileSystem: FileSystem): DocumentPicker {
  function toPickedFile({ uri, name, size }: Documents.DocumentPickerResponse): PickedFile {
    const path = toReadablePath(uri);
    return {
      name: name ?? path.slice(path.lastIndexOf('/') + 1),
      byteCount: size ?? undefined,
      // iOS has already made a copy that belongs to the app.
      copyTo: (destinationPath) =>
        Platform.OS === 'ios' ? fileSystem.moveFile(path, destinationPath) : fileSystem.copyFile(path, destinationPath),
    };
  }

  return {
    async pickFiles() {
      try {
        // Every type is offered: .cube has no registered type, and imports identify files by content.
        return (await documents.pick({ mode: 'import', allowMultiSelection: true })).map(toPickedFile);
      } catch (error) {
        if (documents.isErrorWithCode(error) && error.code === documents.errorCodes.OPERATION_CANCELED) return [];
        throw error;
      }
    },
  };
}
