import { createTestStores } from '../support/createTestStores';

test("a deleted show's text does not remain in the database file", async () => {
  const { stores, fakes, flush } = await createTestStores({
    shows: [{ title: 'Coast', slides: [{ caption: 'confidential', tags: ['confidential'] }] }],
  });

  await stores.showActions.deleteShow('show-1');
  await flush();

  expect(Buffer.from(fakes.database.exportBytes()).includes('confidential')).toBe(false);
});
