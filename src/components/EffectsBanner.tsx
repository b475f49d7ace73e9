import type { ReactElement } from 'react';
import { causesReissue, listMonthEffects } from '../../domain/billing/effects';
import { formatMonthEffects } from '../../domain/billing/effectsText';
import type { Edit } from '../../domain/edits/edit';
import { useFormatters, useToday } from '../store/environmentHooks';
import { useStudentRecords } from '../store/studioHooks';
import { Banner } from './ui';

/** States how `edit` would change the student's monthly totals. */
export function EffectsBanner({
  studentId,
  edit,
  maxMonthCount,
  extraSentences = [],
}: {
  studentId: string;
  edit: Edit;
  maxMonthCount?: number;
  /** Follow the monthly totals. */
  extraSentences?: readonly string[];
}): ReactElement {
  const records = useStudentRecords(studentId);
  const today = useToday();
  const formatters = useFormatters();
  const effects = records ? listMonthEffects(records, [edit], today) : [];
  const sentences = [...formatMonthEffects(effects, formatters, maxMonthCount), ...extraSentences];
  if (records && causesReissue(records, [edit], today)) {
    sentences.push('The invoice you sent will need a reissue.');
  }
  return <Banner message={sentences.join(' ')} />;
}
