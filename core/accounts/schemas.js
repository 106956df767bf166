/** What credentials and a profile may hold. */
import * as z from 'zod/mini';
import { rule, text, zone } from '../fields.js';
import { countCharacters } from '../text.js';

export const email = text(254, { required: true }).check(
  z.toLowerCase(),
  rule((value) => z.regexes.html5Email.test(value), 'bad_email', 'must be an e-mail address'),
);

const newPassword = text(128).check(
  rule((value) => countCharacters(value) >= 8, 'too_short', 'must be at least 8 characters', {
    min: 8,
  }),
);

/** A password being tried, which is only ever right or wrong. */
const typedPassword = text(128).check(rule(Boolean, 'required', 'is required'));

export const signUpSchema = z.object({
  email,
  password: newPassword,
  timezone: z.optional(zone),
  code: z.optional(text(64)),
});
export const passwordSchema = z.object({ password: typedPassword });
export const signInSchema = z.object({ email, password: typedPassword });
export const resetSchema = z.object({
  email,
  code: text(64, { required: true }),
  password: newPassword,
});
export const passwordChangeSchema = z.object({ password: typedPassword, newPassword });

export const joinSchema = z.object({ code: text(64, { required: true }) });

export const deviceSchema = z.object({
  token: text(500, { required: true }),
  platform: z.enum(['ios', 'android', 'web']),
});

export const calendarFeedSchema = z.partial(
  z.object({ language: z.enum(['en', 'ja']), timezone: zone }),
);

export const profileSchema = z.partial(
  z.object({ displayName: text(20, { required: true }), isTracker: z.boolean(), timezone: zone }),
);
