import { UserError } from '../errors';

const USER_MESSAGES = {
  unreadable: 'This file couldn’t be read. If it is in a cloud drive, download it to this phone and try again.',
  notBackup: 'This isn’t an Evenkeel backup. Look for a file whose name ends in “.evenkeel”.',
  newerFormat: 'This backup was made by a newer version of Evenkeel. Update the app, then try again.',
  wrongKey: 'This backup was made with a different recovery key. Check whether you have another one written down.',
  truncated: 'This backup is incomplete: its end is missing. Copy or download the whole file again.',
  altered: 'This backup was damaged or changed after it was made. Try another copy of it, or an earlier backup.',
  invalidMemberName: 'This backup holds a file with a name that Evenkeel doesn’t allow, so it can’t be restored.',
  oversizedMember: 'This backup holds a file that is larger than Evenkeel allows, so it can’t be restored.',
  invalidContent: 'The records in this backup aren’t in a form that Evenkeel writes, so it can’t be restored.',
  conflictingFile:
    'An attachment in this backup differs from the same one on this phone, so it can’t be restored here.',
};

type BackupFileErrorReason = keyof typeof USER_MESSAGES;

/** A backup file was refused. */
export class BackupFileError extends UserError {
  readonly reason: BackupFileErrorReason;

  constructor(reason: BackupFileErrorReason, message: string, cause?: unknown) {
    super(message, { userMessage: USER_MESSAGES[reason], cause });
    this.name = 'BackupFileError';
    this.reason = reason;
  }
}
