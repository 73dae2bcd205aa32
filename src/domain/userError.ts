export type UserErrorCode =
  | 'audioTrackMissing'
  | 'clipLimitExceeded'
  | 'packEmpty'
  | 'packTooLarge'
  | 'projectDeleted'
  | 'referenceUnsupported'
  | 'templateClipLimit'
  | 'codecUnsupported'
  | 'encoderUnsupported'
  | 'videoTooLarge'
  | 'videoTrackMissing'
  | 'assetFailed'
  | 'assetOffline'
  | 'assetUnavailable'
  | 'modelMissing'
  | 'noSubjectFound'
  | 'nothingToErase'
  | 'premiumRequired'
  | 'purchasePending'
  | 'serverTimeout'
  | 'serverUnavailable'
  | 'storeUnavailable'
  | 'fileEmpty'
  | 'fileIsLut'
  | 'fileTruncated'
  | 'fileUnsupported'
  | 'fileUnreadable'
  | 'imageTooLarge'
  | 'rawUnsupported'
  | 'cameraTransferFailed'
  | 'lutEmpty'
  | 'lutTooLarge'
  | 'lutSizeMissing'
  | 'lutSizeInvalid'
  | 'lutDomainEmpty'
  | 'lutLineInvalid'
  | 'lutRowCountWrong'
  | 'nameInvalid'
  | 'tooDarkToBalance'
  | 'galleryPermissionDenied'
  | 'databaseDamaged'
  | 'databaseTooNew'
  | 'editStackTooNew';

/** A failure with a translated explanation: `code` is a key of the `errors` strings, and `params` fills it in. */
export class UserError extends Error {
  constructor(
    readonly code: UserErrorCode,
    readonly params: Record<string, string | number> = {},
  ) {
    super(`${code} ${JSON.stringify(params)}`);
  }
}

/** Returns the technical message of any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function hasErrorCode(error: unknown, ...codes: UserErrorCode[]): boolean {
  return error instanceof UserError && codes.includes(error.code);
}
