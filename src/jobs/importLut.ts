import { createId } from '../domain/id';
import { getLutPath, getUserLookId, type UserLut } from '../domain/look';
import type { Lut } from '../domain/lut/lut';
import { encodeLutFile } from '../domain/lut/lutFile';
import { checkCubeByteCount, parseCube } from '../domain/lut/parseCube';
import { suggestLutInput } from '../domain/lut/suggestLutInput';
import { getNameFromFileName } from '../domain/name';
import type { PickedFile } from '../services/PickedFile';
import { runWithTemporaryPath, storeDocument } from '../storage/files';
import { createUserLut } from '../storage/userLutRepository';
import type { AppServices } from './AppServices';
import type { LutFile } from './expandLutPacks';

/** Enough characters for the title and the comments that describe a LUT. */
const HEADER_LENGTH = 1000;

function readCubeFile({ fileSystem }: AppServices, file: PickedFile): Promise<string> {
  return runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await file.copyTo(temporaryPath);
    checkCubeByteCount(await fileSystem.getFileByteCount(temporaryPath));
    return fileSystem.readText(temporaryPath);
  });
}

export async function storeUserLut(
  services: AppServices,
  lut: Lut,
  fields: Pick<UserLut, 'name' | 'packName' | 'suggestedInput'>,
): Promise<UserLut> {
  const { fileSystem } = services;
  const id = createId();
  const userLut: UserLut = {
    id,
    ...fields,
    fileUri: getLutPath(getUserLookId(id)),
    size: (lut.cube ?? lut.shaper)?.size ?? 0,
    importedAt: Date.now(),
    inputEncoding: null,
  };
  await runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await fileSystem.writeBytes(temporaryPath, await encodeLutFile(lut));
    await storeDocument(fileSystem, temporaryPath, userLut.fileUri, () => createUserLut(services, userLut));
  });
  return userLut;
}

/** Parses a .cube file and stores it as a user LUT. A failure leaves nothing behind. */
export async function importLut(services: AppServices, file: LutFile): Promise<UserLut> {
  const text = await readCubeFile(services, file);
  const lut = await parseCube(text);
  const suggestedInput = suggestLutInput(lut, [file.name, text.slice(0, HEADER_LENGTH)]);
  return storeUserLut(services, lut, {
    name: getNameFromFileName(file.name),
    packName: file.packName ?? null,
    suggestedInput,
  });
}
