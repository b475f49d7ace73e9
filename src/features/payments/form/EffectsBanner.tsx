import type { ReactElement } from 'react';
import { listMonthEffects } from '../../../../domain/billing/effects';
import type { Edit } from '../../../../domain/edits/edit';
import { Banner } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useStudentRecords } from '../../../store/studioHooks';

/** A large discount lowers many months; the first ones are enough to show that it carries over. */
const MAX_MONTH_COUNT = 3;

/** States how `edit` would change the student's monthly totals. */
export function EffectsBanner({
  studentId,
  edit,
}: {
  studentId: string;
  edit: Edit;
}): ReactElement {
  const records = useStudentRecords(studentId);
  const today = useToday();
  const { formatAmount, formatMonthName } = useFormatters();
  const effects = records ? listMonthEffects(records, [edit], today) : [];
  const sentences = effects
    .slice(0, MAX_MONTH_COUNT)
    .map(
      ({ month, totalBefore, totalAfter }) =>
        `${formatMonthName(month)} ${totalAfter > totalBefore ? 'rises' : 'drops'} from ${formatAmount(totalBefore)} to ${formatAmount(totalAfter)}.`,
    );
  if (effects.length > MAX_MONTH_COUNT) sentences.push('Later months change too.');
  if (records?.invoices.some(({ billMonth }) => effects.some(({ month }) => month === billMonth))) {
    sentences.push('The invoice you sent will need a reissue.');
  }
  return <Banner message={sentences.join(' ')} />;
}
