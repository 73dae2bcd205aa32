import type { PlatformCameraBrowser, UsbCameraFile } from '../../modules/raw-import/src/PlatformCameraBrowser.nitro';
import { getErrorMessage, UserError } from '../domain/userError';
import type { CameraBrowser, CameraFile, SystemCameraPicker } from '../services/ExternalCamera';
import type { FileSystem } from '../services/FileSystem';
import type { PickedFile } from '../services/PickedFile';
import type { DocumentPicker } from '../services/Services';

function toCameraTransfer(file: PickedFile, fileSystem: FileSystem): PickedFile {
  async function copyTo(destinationPath: string): Promise<void> {
    await file.copyTo(destinationPath).catch((error: unknown) => {
      throw new UserError('cameraTransferFailed', { cause: getErrorMessage(error) });
    });
    // Unplugging can end a stream early without an error.
    const byteCount = await fileSystem.getFileByteCount(destinationPath);
    if (file.byteCount !== undefined && byteCount < file.byteCount) {
      throw new UserError('cameraTransferFailed', { cause: `Received ${byteCount} of ${file.byteCount} bytes` });
    }
  }
  return { name: file.name, skipsDuplicate: true, copyTo };
}

export function createCameraBrowser(browser: PlatformCameraBrowser, fileSystem: FileSystem): CameraBrowser {
  function toCameraFile({ fileId, name, byteCount }: UsbCameraFile): CameraFile {
    return {
      ...toCameraTransfer({ name, byteCount, copyTo: (path) => browser.downloadFile(fileId, path) }, fileSystem),
      id: fileId,
      loadThumbnailUri: () => browser.getThumbnailUri(fileId),
    };
  }

  return {
    kind: 'browser',
    observeCamera(onState) {
      browser.setListener((state) => onState({ ...state, files: state.files.map(toCameraFile) }));
      return () => browser.removeListener();
    },
  };
}

export function createSystemCameraPicker(documentPicker: DocumentPicker, fileSystem: FileSystem): SystemCameraPicker {
  return {
    kind: 'systemPicker',
    pickFiles: async () => (await documentPicker.pickFiles()).map((file) => toCameraTransfer(file, fileSystem)),
  };
}
