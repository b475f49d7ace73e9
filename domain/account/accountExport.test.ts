import { collectAccountExport } from './accountExport';

test('joins a section that continues on the next page', async () => {
  const nextCursor = { sourceKey: 'students', afterId: 'leo' };

  const json = await collectAccountExport(async (cursor) =>
    cursor === null
      ? { sections: { account: [{ id: 'uid' }], students: [{ id: 'leo' }] }, nextCursor }
      : { sections: { students: [{ id: 'mia' }] }, nextCursor: null },
  );

  expect(JSON.parse(json)).toEqual({
    account: [{ id: 'uid' }],
    students: [{ id: 'leo' }, { id: 'mia' }],
  });
});
