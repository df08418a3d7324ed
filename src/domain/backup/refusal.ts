import { InputError } from '@/domain/errors';

const USER_MESSAGES = {
  notBackup:
    'This file is not a Plumbline backup. Choose the zip file whose name starts with “plumbline-backup”.',
  truncated: 'This backup is incomplete. Copy it to this phone again, then choose the new copy.',
  damaged: 'This backup is damaged. Use another copy, or make a new backup on the other phone.',
  newer: 'This backup comes from a newer version of Plumbline. Update the app, then try again.',
  oversized:
    'This is too large for a Plumbline backup, which holds up to 4 GB and 65 000 files of 32 MB.',
  unsafePath: 'This file points to a location outside the backup, so it is not safe to restore.',
};

export class BackupRefusal extends InputError {
  constructor(
    readonly reason: keyof typeof USER_MESSAGES,
    message: string,
  ) {
    super(message, USER_MESSAGES[reason]);
  }
}
