import type { ReactElement } from 'react';
import { convertTrial } from '../../../../domain/edits/trialCommands';
import { getTrialPrefill } from '../../../../domain/students/prefill';
import type { TrialRecords } from '../../../../domain/studio/studio';
import { CommandError } from '../../../../domain/result';
import { useToday } from '../../../store/environmentHooks';
import { NewStudentForm } from './NewStudentForm';

export function TrialConversion({ records }: { records: TrialRecords }): ReactElement {
  return (
    <NewStudentForm
      studentId={records.trial.id}
      prefill={getTrialPrefill(records, useToday())}
      buildEdit={(student, { trials }) => {
        const currentRecords = trials.get(records.trial.id);
        if (!currentRecords) throw new CommandError('This trial was removed on another phone.');
        return convertTrial(currentRecords, student);
      }}
    />
  );
}
