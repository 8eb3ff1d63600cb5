import { isDeepStrictEqual } from 'node:util';

import { LANGUAGES } from '@/domain/language';
import { PERMISSION_STATUSES } from '@/domain/permissions';
import { TRANSLATIONS } from '@/i18n/translations';

import { launchApp, pressButton, pressControl, renderApp, returnToForeground } from './support/app';
import { SETTINGS_KEY } from './support/memoryStorage';
import { createTestServices } from './support/testServices';

const ALL_ON = {
  url: '/settings',
  settings: { notificationsEnabled: true, afterCallEnabled: true },
  permissions: { notifications: 'granted', phone: 'granted' },
};

const TOGGLE_COMBINATIONS = [true, false].flatMap((notificationsEnabled) =>
  [true, false].map((afterCallEnabled) => ({ notificationsEnabled, afterCallEnabled })),
);
const PERMISSION_COMBINATIONS = PERMISSION_STATUSES.flatMap((notifications) =>
  PERMISSION_STATUSES.map((phone) => ({ notifications, phone })),
);
const OTHER_COMBINATIONS = TOGGLE_COMBINATIONS.flatMap((settings) =>
  PERMISSION_COMBINATIONS.map((permissions) => [settings, permissions]),
).filter((combination) => !isDeepStrictEqual(combination, [ALL_ON.settings, ALL_ON.permissions]));

function getEnabledFlags({ afterCall }) {
  return afterCall.setConfiguration.mock.calls.map(([{ enabled }]) => enabled);
}

describe('at launch', () => {
  it('enables the card, without disabling it first, when everything is on and granted', async () => {
    expect(getEnabledFlags(await launchApp(ALL_ON))).toEqual([true]);
  });

  it.each(OTHER_COMBINATIONS)('disables the card for %j and %j', async (settings, permissions) => {
    const services = await launchApp({ settings, permissions, url: '/privacy' });

    expect(getEnabledFlags(services)).toEqual([false]);
  });

  it.each(LANGUAGES)('sends the text in %s', async (language) => {
    const { afterCall } = await launchApp({
      ...ALL_ON,
      settings: { ...ALL_ON.settings, language },
    });

    const { channelName, title, body, action } = TRANSLATIONS[language].afterCall;
    expect(afterCall.setConfiguration).toHaveBeenLastCalledWith({
      enabled: true,
      channelName,
      title,
      body,
      actionLabel: action,
    });
  });

  it('leaves the card as it was while the settings cannot be read', async () => {
    const services = createTestServices(ALL_ON);
    services.storage.failingReads.add(SETTINGS_KEY);
    await renderApp(services);

    expect(getEnabledFlags(services)).toEqual([]);
  });
});

describe('on a change', () => {
  it.each(['Notifications', /^After-call tools/])(
    'disables the card when %s is switched off',
    async (name) => {
      const services = await launchApp(ALL_ON);
      await pressControl('switch', name);

      expect(getEnabledFlags(services)).toEqual([true, false]);
    },
  );

  it('disables the card when a permission is revoked', async () => {
    const services = await launchApp(ALL_ON);
    services.permissions.getStatus.mockResolvedValue('denied');
    await returnToForeground();

    expect(getEnabledFlags(services)).toEqual([true, false]);
  });

  it('sends the text again in a new language', async () => {
    const { afterCall } = await launchApp(ALL_ON);
    await pressButton('Language, English');
    await pressControl('radio', 'Deutsch');

    expect(afterCall.setConfiguration).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Anruf beendet' }),
    );
  });
});
