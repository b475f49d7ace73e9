import type { Figure } from '../../../domain/billing/monthSummary';
import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';

export const FIGURE_STYLES: Record<Figure, { label: string; icon: IconName; tone: Tone }> = {
  billed: { label: 'Billed', icon: 'request-quote', tone: 'blue' },
  received: { label: 'Received', icon: 'check', tone: 'green' },
  pending: { label: 'Pending', icon: 'schedule', tone: 'amber' },
  rolledOver: { label: 'Rolled over', icon: 'redo', tone: 'violet' },
  expected: { label: 'Expected', icon: 'trending-up', tone: 'blue' },
};
