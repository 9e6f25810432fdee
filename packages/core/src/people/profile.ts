import { z } from 'zod';

import { email, requiredText } from '../api/fields';

/** All that an employee may ask to change. Position, staff number and pay are the office's. */
export const profileField = z.enum([
  'name',
  'phone',
  'email',
  'address',
  'emergencyContact',
  'payAccount',
]);
export type ProfileField = z.infer<typeof profileField>;

const PHONE = 'Enter a phone number, such as +254 700 000000.';

export const PROFILE_FIELDS = {
  name: { label: 'Name', rule: requiredText(200, 'Enter a name.') },
  phone: { label: 'Phone', rule: requiredText(30, PHONE).regex(/^\+?([ ().-]*\d){6,15}$/, PHONE) },
  email: { label: 'Contact email', rule: email },
  address: { label: 'Home address', rule: requiredText(300, 'Enter an address.') },
  emergencyContact: {
    label: 'Emergency contact',
    rule: requiredText(200, 'Enter a name and a phone number.'),
  },
  payAccount: {
    label: 'Pay account',
    rule: requiredText(200, 'Enter a bank or mobile-money account.'),
  },
} as const satisfies Record<ProfileField, { label: string; rule: z.ZodType<string, string> }>;

/** The new value is checked, and tidied, by its own field's rule. */
export const profileChangeDetails = z
  .object({ field: profileField, newValue: z.string() })
  .transform(({ field, newValue }, context) => {
    const { data, error } = PROFILE_FIELDS[field].rule.safeParse(newValue);
    if (data !== undefined) return { field, newValue: data };
    context.addIssue({ code: 'custom', path: ['newValue'], message: error?.issues[0]?.message });
    return z.NEVER;
  });
export type ProfileChangeDetails = z.output<typeof profileChangeDetails>;
