import type { ReactElement } from 'react';
import { causesReissue, listMonthEffects } from '../../domain/billing/effects';
import { formatMonthEffects } from '../../domain/billing/effectsText';
import type { Edit } from '../../domain/edits/edit';
import { useFormatters, useToday } from '../store/environmentHooks';
import { useStudentRecords } from '../store/studioHooks';
import { Banner } from './ui';

interface EffectsBannerProps {
  studentId: string;
  edit: Edit;
  maxMonthCount?: number;
  /** Precedes the monthly totals. */
  prefix?: string;
  /** Follow the monthly totals. */
  extraSentences?: readonly string[];
}

/** States how `edit` would change the student's monthly totals. */
export function EffectsBanner({
  studentId,
  edit,
  maxMonthCount,
  prefix = '',
  extraSentences = [],
}: EffectsBannerProps): ReactElement {
  const records = useStudentRecords(studentId);
  const today = useToday();
  const formatters = useFormatters();
  const effects = records ? listMonthEffects(records, [edit], today) : [];
  const sentences = [...formatMonthEffects(effects, formatters, maxMonthCount), ...extraSentences];
  if (records && causesReissue(records, [edit], today)) {
    sentences.push('The invoice you sent will need a reissue.');
  }
  return <Banner message={sentences.length > 0 ? prefix + sentences.join(' ') : null} />;
}
