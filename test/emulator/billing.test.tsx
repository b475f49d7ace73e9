import { grantPlan } from './admin';
import { closeClients, createTeacherClient } from './clients';

afterAll(closeClients);

test('getPlan reads the server’s plan', async () => {
  const { services, uid } = await createTeacherClient();
  expect(await services.billing.getPlan()).toEqual({ plan: 'free', planExpiresAt: null });
  await grantPlan(uid);
  expect(await services.billing.getPlan()).toEqual({
    plan: 'pro',
    planExpiresAt: expect.any(Number),
  });
});

test.each(['purchase', 'restore'] as const)(
  '%s reports that no store is available',
  async (name) => {
    const { billing } = (await createTeacherClient()).services;
    expect(billing.priceLabel).toBeNull();
    await expect(billing[name]()).rejects.toMatchObject({
      code: 'refused',
      message: 'Store purchases aren’t available in this version.',
    });
  },
);
