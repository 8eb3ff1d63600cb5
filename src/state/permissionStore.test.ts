import { startStores } from '../../tests/support/startStores';
import { createPendingPromise, createTestServices } from '../../tests/support/testServices';

it('opens no request for one permission while another is open', async () => {
  const services = createTestServices();
  const { requestPermission } = (await startStores(services)).permissions.getState();
  requestPermission('notifications');
  await requestPermission('phone');

  expect(services.permissions.requestPermission.mock.calls).toEqual([['notifications']]);
});

it('keeps the answer of a request over a slower read that started before it', async () => {
  const services = createTestServices();
  const { permissions } = await startStores(services);
  services.permissions.getStatus = () =>
    new Promise((resolve) => setTimeout(resolve, 100, 'notAsked'));
  services.permissions.requestPermission.mockResolvedValue('granted');
  permissions.getState().refreshStatuses();
  await permissions.getState().requestPermission('phone');
  await jest.advanceTimersByTimeAsync(100);

  expect(permissions.getState().statuses.phone).toBe('granted');
});

it('counts a rejected request as denied', async () => {
  const services = createTestServices();
  services.permissions.requestPermission.mockRejectedValue(new Error('Injected failure'));
  const { permissions } = await startStores(services);
  await permissions.getState().requestPermission('phone');

  expect(permissions.getState().statuses.phone).toBe('denied');
});

it('treats a status that cannot be read as denied', async () => {
  const services = createTestServices();
  services.permissions.getStatus.mockRejectedValue(new Error('Injected failure'));

  expect((await startStores(services)).permissions.getState().statuses.phone).toBe('denied');
});

it('does not delay the launch for a read that hangs', async () => {
  const services = createTestServices();
  services.permissions.getStatus = createPendingPromise;

  expect((await startStores(services)).lifecycle.getState().isStarted).toBe(true);
});
