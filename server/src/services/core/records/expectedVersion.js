import { ConflictError } from '../../../errors.js';

/** Refuses a send or a publish of a record that changed after the user saw `expectedVersion`. */
export function assertExpectedVersion(record, expectedVersion) {
  if (expectedVersion !== undefined && Number(record.version) !== expectedVersion) {
    throw new ConflictError(
      'VERSION_OUTDATED',
      `expectedVersion must be ${record.version}, received ${expectedVersion}`,
    );
  }
}
