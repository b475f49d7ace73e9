import type { ReactElement } from 'react';
import type { StatementEntry } from '../../../../domain/billing/statement';
import { getYear } from '../../../../domain/dates/calendar';
import type { Formatters } from '../../../../domain/formatters';
import { IconBadge, ListRow, Text } from '../../../components/ui';
import type { IconName } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import type { Tone } from '../../../theme';
import { formatLine } from '../lineText';
import type { LineText } from '../lineText';
import { METHOD_LABELS } from '../methodLabels';
import { useLineOpener } from '../useLineOpener';

export function EntryRow({ entry }: { entry: StatementEntry }): ReactElement {
  const formatters = useFormatters();
  const isThisYear = getYear(entry.date) === getYear(useToday());
  const getLineOpener = useLineOpener();
  const { title, caption } = formatEntry(entry, formatters);
  const formatDate = isThisYear ? formatters.formatShortDate : formatters.formatDate;
  const subtitle = `${formatDate(entry.date)} · ${caption}`;
  const amountText = formatters.formatAmount(entry.amount);
  const balanceText = formatters.formatAmount(entry.balance);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconBadge {...getBadge(entry)} />}
      value={amountText}
      trailing={
        <Text variant="caption" tone="secondary" isTabular>
          Balance {balanceText}
        </Text>
      }
      hasChevron={false}
      accessibilityLabel={`${title}, ${subtitle}, ${amountText}, balance ${balanceText}`}
      onPress={getLineOpener(entry.line)}
    />
  );
}

/** A statement spans months and dates each row itself, so most kinds differ from `formatLine`. */
function formatEntry({ line, billMonth }: StatementEntry, formatters: Formatters): LineText {
  const { title, caption } = formatLine(line, formatters);
  switch (line.kind) {
    case 'lessons':
      return { title: `${formatters.formatMonthName(billMonth)} tuition`, caption: title };
    case 'rollover':
      return {
        title: 'Rolled over',
        caption: `${formatters.formatShortDate(line.occurrence.actualDate)} lesson`,
      };
    case 'payment':
      return { title, caption: METHOD_LABELS[line.payment.method] };
    default:
      return { title, caption };
  }
}

function getBadge({ line }: StatementEntry): { icon: IconName; tone: Tone } {
  switch (line.kind) {
    case 'lessons':
      return { icon: 'music-note', tone: 'blue' };
    case 'adjustment':
      return { icon: 'sell', tone: 'amber' };
    case 'payment':
      return line.amount < 0 ? { icon: 'undo', tone: 'red' } : { icon: 'check', tone: 'green' };
    default:
      return { icon: 'redo', tone: 'violet' };
  }
}
