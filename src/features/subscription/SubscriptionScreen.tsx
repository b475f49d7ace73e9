import type { ReactElement } from 'react';
import { FREE_STUDENT_LIMIT } from '../../../domain/studio/plan';
import { Card, Divider, StackScreen, Text } from '../../components/ui';
import { useServices } from '../../store/StoresProvider';
import { Checklist } from './Checklist';
import { PlanCard } from './PlanCard';
import { PurchaseActions } from './PurchaseActions';
import { usePlanSummary } from './usePlanSummary';

const PRO_FEATURES = [
  'Unlimited students',
  'Family accounts with lessons, homework and balance',
  'Chat with each family',
  'Join codes and enrollment link',
  'Monthly income report',
];

const FREE_FEATURES = [
  `Up to ${FREE_STUDENT_LIMIT} students`,
  'Calendar, timer and reminders',
  'Notes, payments and invoices',
];

const KEPT_AFTER_EXPIRY = ['All your students and records stay', 'Lessons and billing carry on'];

const BLOCKED_AFTER_EXPIRY = [
  `No adding or unarchiving past ${FREE_STUDENT_LIMIT} active students`,
  'Families and chat are read-only',
  'The income report is locked',
];

export function SubscriptionScreen(): ReactElement {
  const { priceLabel } = useServices().billing;
  const { status, description } = usePlanSummary();
  const isPaid = status === 'paid';

  return (
    <StackScreen title="Your plan">
      {status === 'expired' && (
        <Card title={description}>
          <Checklist items={KEPT_AFTER_EXPIRY} icon="check-circle" tone="green" />
          <Divider />
          <Checklist items={BLOCKED_AFTER_EXPIRY} icon="lock" tone="amber" />
        </Card>
      )}
      <PlanCard
        name="Pro"
        caption={isPaid ? description : (priceLabel ?? 'For a growing studio')}
        icon="workspace-premium"
        features={PRO_FEATURES}
        isCurrent={isPaid}
        isHighlighted
      >
        {!isPaid && (
          <PurchaseActions purchaseLabel={status === 'expired' ? 'Renew Pro' : 'Get Pro'} />
        )}
      </PlanCard>
      <PlanCard
        name="Free"
        caption={status === 'free' ? description : 'No card needed'}
        icon="music-note"
        features={FREE_FEATURES}
        isCurrent={!isPaid}
      />
      {status !== 'expired' && (
        <Text variant="caption" tone="secondary" align="center">
          Pro includes everything in Free. If it ends, your records stay, and lessons and billing
          carry on for every student.
        </Text>
      )}
    </StackScreen>
  );
}
