import { buildChenOverview, buildMembership } from '../../test/builders/familyStudio';
import {
  filterStudiosByAccess,
  limitOverviewSize,
  MAX_STORED_OVERVIEW_BYTES,
} from './visibleOverview';

const studio = buildChenOverview();

describe('filterStudiosByAccess', () => {
  it.each([
    ['removed access', { teacher: buildMembership({ status: 'removed' }) }],
    ['another family id', { teacher: buildMembership({ familyId: 'other' }) }],
    ['no membership', {}],
  ])('drops a studio with %s', (_, memberships) => {
    expect(filterStudiosByAccess([studio], memberships)).toEqual([]);
  });

  it('drops an unlinked child and its balance', () => {
    const memberships = { teacher: buildMembership({ studentIds: ['mia'] }) };
    expect(filterStudiosByAccess([studio], memberships)).toMatchObject([
      { balance: 20_000, children: [{ id: 'mia' }] },
    ]);
  });
});

describe('limitOverviewSize', () => {
  it('keeps an ordinary overview whole', () => {
    expect(limitOverviewSize([studio])).toEqual([studio]);
  });

  it('keeps the newest notes of an overview whose UTF-8 encoding exceeds the limit', () => {
    const mia = studio.children.find(({ id }) => id === 'mia')!;
    const notes = Array.from({ length: 200 }, (_, index) => ({
      ...mia.notes[0]!,
      id: `note${index}`,
      homework: '練'.repeat(500),
    }));
    const limitedStudios = limitOverviewSize([
      { ...studio, children: Array(6).fill({ ...mia, notes }) },
    ]);

    expect(Buffer.byteLength(JSON.stringify(limitedStudios))).toBeLessThan(
      MAX_STORED_OVERVIEW_BYTES,
    );
    expect(limitedStudios[0]?.children[0]).toMatchObject({
      notes: notes.slice(0, 100),
      hasEarlierNotes: true,
    });
  });
});
