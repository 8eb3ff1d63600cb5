import type { Scenario } from '../scenario';

const TOGGLES_ON = { notificationsEnabled: true, afterCallEnabled: true };

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings-default', url: '/settings' },
  {
    name: 'settings-blocked',
    url: '/settings?notifications=granted&phone=blocked',
    settings: TOGGLES_ON,
    run: (page, { settings }) => page.getByText(settings.version).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-needs-more',
    url: '/settings?notifications=denied&phone=granted',
    settings: TOGGLES_ON,
  },
  {
    name: 'settings-primer',
    url: '/settings',
    run: (page, { permissions }) =>
      page.getByRole('switch', { name: permissions.notifications.name }).click(),
  },
  {
    name: 'settings-language',
    url: '/settings',
    run: (page, { settings }) => page.getByRole('button', { name: settings.language }).click(),
  },
  {
    name: 'settings-ads',
    url: '/settings',
    run: (page, { ads }) => page.getByRole('button', { name: ads.name }).click(),
  },
  {
    name: 'settings-after-call-card',
    url: '/settings?notifications=granted&phone=granted&home=granted',
    settings: TOGGLES_ON,
    run: (page) => page.getByText('End a call').click(),
  },
  { name: 'privacy-policy', url: '/privacy' },
];
