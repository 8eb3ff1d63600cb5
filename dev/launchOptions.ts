import { PERMISSION_STATUSES } from '@/domain/permissions';
import { getLinkingURL, parse } from 'expo-linking';
import * as v from 'valibot';

import { FAKE_AD_MODES } from './fakes/ads';

const permissionOptionSchema = v.optional(v.picklist([...PERMISSION_STATUSES, 'notApplicable']));

const launchOptionsSchema = v.object({
  ad: v.optional(v.picklist(FAKE_AD_MODES), 'ok'),
  notifications: permissionOptionSchema,
  phone: permissionOptionSchema,
  home: permissionOptionSchema,
  ringer: v.optional(v.picklist(['normal', 'vibrate', 'silent']), 'normal'),
});

/** Reads the fakes' modes from the launch URL, and throws on a value that is not a mode. */
export function readLaunchOptions(): v.InferOutput<typeof launchOptionsSchema> {
  const url = getLinkingURL();
  return v.parse(launchOptionsSchema, url ? { ...parse(url).queryParams } : {});
}
