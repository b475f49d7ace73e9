import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. `CardList` virtualizes a long one. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.first, styles.last]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListCard`, for virtualized lists. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.card, boxShadow: shadows.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
