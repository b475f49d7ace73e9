import type { ReactElement } from 'react';
import type { Role } from '../../../../domain/records/user';
import { Card } from '../../../components/ui';
import { Checklist } from '../../subscription/Checklist';

const EFFECTS: Record<Role | 'noRole', { deleted: string[]; kept: string[] }> = {
  teacher: {
    deleted: [
      'Your account and studio',
      'Every student, lesson, note, payment and invoice',
      'Chats, join codes and your enrollment link. Families lose access',
    ],
    kept: ['Invoices already emailed, and files you exported', 'Parents’ own accounts'],
  },
  parent: {
    deleted: ['Your account and your access to every studio', 'Your chats with teachers'],
    kept: [
      'Your teacher’s own records: lessons, notes, invoices and contact details. Ask your teacher about those',
    ],
  },
  noRole: { deleted: ['Your account, with its email and password'], kept: [] },
};

export function DeletionEffects({ role }: { role: Role | undefined }): ReactElement {
  const { deleted, kept } = EFFECTS[role ?? 'noRole'];
  return (
    <>
      <Card title="Deleted for good">
        <Checklist items={deleted} icon="remove-circle" tone="red" />
      </Card>
      {kept.length > 0 && (
        <Card title="What stays">
          <Checklist items={kept} icon="check-circle" tone="green" />
        </Card>
      )}
    </>
  );
}
