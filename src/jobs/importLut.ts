import { createId } from '../domain/id';
import { getLutPath, getUserLookId, type UserLut } from '../domain/look';
import { CubeParseError } from '../domain/lut/cubeHeader';
import { encodeLutFile } from '../domain/lut/lutFile';
import { MAX_CUBE_BYTE_COUNT, parseCube } from '../domain/lut/parseCube';
import { suggestLutInput } from '../domain/lut/suggestLutInput';
import { getNameFromFileName } from '../domain/name';
import type { PickedFile } from '../services/PickedFile';
import { runWithTemporaryPath, storeDocument } from '../storage/files';
import { createUserLut } from '../storage/userLutRepository';
import type { AppServices } from './AppServices';

/** Enough characters for the title and the comments that describe a LUT. */
const HEADER_LENGTH = 1000;

function readCubeFile({ fileSystem }: AppServices, file: PickedFile): Promise<string> {
  return runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await file.copyTo(temporaryPath);
    const byteCount = await fileSystem.getFileByteCount(temporaryPath);
    if (byteCount === 0) throw new CubeParseError('The file is empty');
    if (byteCount > MAX_CUBE_BYTE_COUNT) {
      throw new CubeParseError(
        `The file has ${byteCount} bytes, above the limit of ${MAX_CUBE_BYTE_COUNT / 2 ** 20} MB`,
      );
    }
    return fileSystem.readText(temporaryPath);
  });
}

/** Parses a .cube file and stores it as a user LUT. A failure leaves nothing behind. */
export async function importLut(services: AppServices, file: PickedFile): Promise<UserLut> {
  const { fileSystem } = services;
  const text = await readCubeFile(services, file);
  const lut = await parseCube(text);
  const id = createId();
  const userLut: UserLut = {
    id,
    name: getNameFromFileName(file.name),
    fileUri: getLutPath(getUserLookId(id)),
    size: (lut.cube ?? lut.shaper)?.size ?? 0,
    importedAt: Date.now(),
    inputEncoding: null,
    suggestedInput: suggestLutInput(lut, [file.name, text.slice(0, HEADER_LENGTH)]),
  };
  await runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await fileSystem.writeBytes(temporaryPath, await encodeLutFile(lut));
    await storeDocument(fileSystem, temporaryPath, userLut.fileUri, () => createUserLut(services, userLut));
  });
  return userLut;
}
