import type { Adjustment } from '../records/adjustment';
import { createEdit, pickChangedFields } from './edit';
import type { Edit } from './edit';

type AdjustmentDetails = Pick<Adjustment, 'amount' | 'billMonth' | 'label' | 'isOpeningBalance'>;

export function addAdjustment({ id, ...fields }: Omit<Adjustment, 'isDeleted'>): Edit {
  return createEdit(`Add “${fields.label}”`, [{ collection: 'adjustments', id, fields }]);
}

export function updateAdjustment(adjustment: Adjustment, details: AdjustmentDetails): Edit {
  const fields = pickChangedFields<AdjustmentDetails>(adjustment, details);
  return createEdit(`Edit “${adjustment.label}”`, [
    { collection: 'adjustments', id: adjustment.id, fields },
  ]);
}

export function deleteAdjustment({ id, label }: Adjustment): Edit {
  return createEdit(`Delete “${label}”`, [
    { collection: 'adjustments', id, fields: { isDeleted: true } },
  ]);
}
