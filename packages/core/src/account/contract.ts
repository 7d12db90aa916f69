import * as v from 'valibot';
import { endpoint } from '../http/endpoint';
import { anyText, consent, email, id, instant, requiredText } from '../http/fields';
import { membership } from '../membership/contract';

export const ROLES = ['member', 'coach', 'lawyer', 'partner', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const BIO_LIMIT = 300;

const displayName = requiredText(60, 'Zadajte meno.');
const termsConsent = consent('Bez súhlasu s podmienkami nemôžeme účet vytvoriť.');
const anyPassword = v.pipe(v.string(), v.maxLength(200, 'Heslo môže mať najviac 200 znakov.'));
const newPassword = v.pipe(anyPassword, v.minLength(8, 'Heslo musí mať aspoň 8 znakov.'));
const linkToken = requiredText(200, 'V odkaze chýba kód. Otvorte celý odkaz z e-mailu.');

/** What a mailed link must also be given when it makes the account. */
export const newAccountDetails = v.object({ displayName, consent: termsConsent });

const session = v.object({ token: v.string() });

const me = v.object({
  id,
  email: v.string(),
  displayName: v.string(),
  avatarUrl: v.nullable(v.string()),
  bio: v.nullable(v.string()),
  roles: v.array(v.picklist(ROLES)),
  createdAt: instant,
  suspended: v.boolean(),
  membership: v.nullable(membership),
  serverTime: instant,
});

export type Me = v.InferOutput<typeof me>;

const GUESSING = 0.05;

export const accountApi = {
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    summary: 'Make an account and sign in',
    audience: 'public',
    rateShare: GUESSING,
    body: v.object({
      displayName,
      email,
      password: newPassword,
      referralCode: v.optional(anyText(300)),
      consent: termsConsent,
    }),
    output: session,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    audience: 'public',
    rateShare: GUESSING,
    body: v.object({ email, password: v.pipe(anyPassword, v.nonEmpty('Zadajte heslo.')) }),
    output: session,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    audience: 'signedIn',
  }),
  requestLink: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a single-use link that proves the address and sets the password',
    audience: 'public',
    rateShare: GUESSING,
    body: v.object({ email }),
  }),
  inspectLink: endpoint({
    method: 'POST',
    path: '/auth/reset/inspect',
    summary: 'Tell whose a mailed link is, and whether it will make a new account',
    audience: 'public',
    rateShare: GUESSING,
    body: v.object({ token: linkToken }),
    output: v.object({ email: v.string(), makesAccount: v.boolean() }),
  }),
  confirmLink: endpoint({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Use a mailed link: set the password, sign every other device out, and sign in',
    audience: 'public',
    rateShare: GUESSING,
    body: v.object({ token: linkToken, password: newPassword, ...v.partial(newAccountDetails).entries }),
    output: session,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    audience: 'signedIn',
    output: me,
  }),
  editProfile: endpoint({
    method: 'PUT',
    path: '/me',
    summary: 'Change the name and bio that others see, and the avatar when `avatarId` is given',
    audience: 'signedIn',
    posts: true,
    body: v.object({ displayName, bio: v.optional(anyText(BIO_LIMIT), ''), avatarId: v.nullish(id) }),
    output: me,
  }),
  close: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and all that is personal in it',
    audience: 'signedIn',
  }),
};
