import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { formatOverlaps } from './overlapText';
import type { Overlap } from './overlapText';

/** Renders nothing while `overlaps` is empty. */
export function OverlapBanner({ overlaps }: { overlaps: readonly Overlap[] }): ReactElement {
  const overlapText = formatOverlaps(overlaps, useFormatters());
  return <Banner tone="amber" message={overlapText && `${overlapText} You can still save.`} />;
}
