import {
  ALL_CLIENT_EVENTS,
  ALL_ENDPOINTS,
  ALL_SERVER_EVENTS,
} from '@pet-friends/contracts/catalog';
import { publicDog } from '@pet-friends/contracts/dogs';
import { memberExport } from '@pet-friends/contracts/member-export';
import { publicMember } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { nameOf } from './exercise';
import { auditOutput } from './output-rules';

const OWN_PROFILE = 'member shape (user\\.|profile\\.)?\\w+';
const NEW_SESSION = new RegExp(`^(private (token|recoveryCode)|${OWN_PROFILE})$`);
const NAMED_LOCATION = /^position understood\.location\b/;
const OWN_ROUTE = /^position (walks\.)?(route|sketch)$/;

/** Replies that tell the caller of themselves. An entry here is a decision about privacy. */
const ALLOWED: Record<string, RegExp> = {
  'POST /auth/signin': NEW_SESSION,
  'POST /auth/recover': NEW_SESSION,
  'PUT /me/password': /^private recoveryCode$/,
  'POST /me/recovery-code': /^private recoveryCode$/,
  'GET /me': new RegExp(`^${OWN_PROFILE}$`),
  'PATCH /me': new RegExp(`^${OWN_PROFILE}$`),
  'PUT /walks/:id': OWN_ROUTE,
  'GET /walks': OWN_ROUTE,
  'GET /walks/:id': OWN_ROUTE,
  'GET /locations': /^position locations\.(lat|lon)$/,
  'GET /amenities': /^position amenities\.(lat|lon)$/,
  'GET /venues': NAMED_LOCATION,
  'GET /venues/map': NAMED_LOCATION,
  // The packed columns come from the index, which holds no member data.
  'GET /venues/area': /^(position centre\.|open-ended (reachM|kindWords|packed\.fields))/,
  'data.json': new RegExp(`^(private email|position .*|${OWN_PROFILE})$`),
};

const outputs = [...ALL_ENDPOINTS, ...ALL_CLIENT_EVENTS, ...ALL_SERVER_EVENTS].flatMap(
  (declared) => (declared.output === 'file' ? [] : [[nameOf(declared), declared.output] as const]),
);

test.each([...outputs, ['data.json', memberExport] as const])(
  'the output of %s has no private field and no open-ended object',
  (name, output) => {
    const findings = auditOutput(output).map(({ kind, path }) => `${kind} ${path}`);
    expect(findings.filter((finding) => !ALLOWED[name]?.test(finding))).toEqual([]);
  },
);

test.each([
  [
    'private',
    z.object({
      posts: z.array(z.object({ author: publicMember.extend({ email: z.string() }).nullable() })),
    }),
  ],
  ['private', z.object({ authId: z.string() })],
  ['private', z.tuple([z.object({ passwordHash: z.string() })])],
  ['position', publicDog.extend({ lat: z.number() })],
  ['member shape', publicMember.extend({ city: z.string() })],
  ['open-ended', z.object({ extra: z.record(z.string(), z.string()) })],
  ['open-ended', z.looseObject({ id: z.string() })],
  ['open-ended', z.object({ extra: z.array(z.unknown()) })],
  ['open-ended', z.object({ extra: z.custom() })],
])('the audit finds a slip of the kind: %s', (kind, output) => {
  expect(auditOutput(output).map((finding) => finding.kind)).toEqual([kind]);
});
