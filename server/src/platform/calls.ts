import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { type Platform, PlatformError, type PlatformFeature } from './platform';
import { deviceInUnit, platformId, unitReply } from './replies';

// The platform's side of the protocol, for the stand-in and the bridge.

/** A platform's own logic. It refuses a request for good by throwing a `refused` PlatformError. */
export type Adapter = {
  [Name in Exclude<keyof Platform, 'testCredentials'>]: (
    ...given: Parameters<Platform[Name]>
  ) => ReturnType<Platform[Name]> | Awaited<ReturnType<Platform[Name]>>;
};

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** The feature that adds this call to the five basic ones. */
  feature?: PlatformFeature;
  /** The reply's body, or null for a 404. */
  answer(request: FastifyRequest): object | null | Promise<object | null>;
}

const text = z.string().max(512);
const unitAddress = z.object({
  property: z.object({
    id: platformId,
    platformId: platformId.nullable(),
    name: text,
    addressLine: text,
    city: text,
  }),
  unitLabel: text.trim().min(1),
});
const pairingRequest = unitReply.extend({ code: text, deviceCategory: text, move: z.boolean().optional() });
const moveInRequest = unitReply.extend({
  firstName: text,
  lastName: text,
  email: text.nullable(),
  phone: text.nullable(),
  moveInDate: z.iso.date(),
  timeZone: text.optional(),
});
const correction = moveInRequest.extend({ revision: z.int().min(1) });
const keyHeader = z.object({ 'idempotency-key': platformId });
const keyParam = z.object({ key: platformId });

function read<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const fields = error.issues.map(({ path }) => path.join('.') || 'body').join(', ');
  throw new PlatformError('refused', `The request is missing or has a wrong ${fields}. Tell an admin.`);
}

const newKey = ({ headers }: FastifyRequest): string => read(keyHeader, headers)['idempotency-key'];
const namedKey = ({ params }: FastifyRequest): string => read(keyParam, params).key;

export function callsOf(adapter: Adapter, account: () => object): Call[] {
  return [
    { method: 'GET', url: '/v1/account', answer: () => ({ ok: true, ...account() }) },
    {
      method: 'POST',
      url: '/v1/units/resolve',
      answer: ({ body }) => adapter.resolveUnit(read(unitAddress, body)),
    },
    {
      method: 'POST',
      url: '/v1/pairings',
      answer: (request) => adapter.startPairing(newKey(request), read(pairingRequest, request.body)),
    },
    { method: 'GET', url: '/v1/pairings/:key', answer: (request) => adapter.readPairing(namedKey(request)) },
    {
      method: 'POST',
      url: '/v1/move-ins',
      answer: (request) => adapter.moveIn(newKey(request), read(moveInRequest, request.body)),
    },
    {
      method: 'DELETE',
      url: '/v1/pairings/:key',
      feature: 'cancel',
      answer: (request) => adapter.cancelPairing(namedKey(request)),
    },
    {
      method: 'POST',
      url: '/v1/removals',
      feature: 'remove',
      answer: (request) => adapter.removeDevice(newKey(request), read(deviceInUnit, request.body)),
    },
    {
      method: 'PUT',
      url: '/v1/move-ins/:key',
      feature: 'change-move-in',
      answer: (request) => adapter.correctMoveIn(namedKey(request), read(correction, request.body)),
    },
    {
      method: 'DELETE',
      url: '/v1/move-ins/:key',
      feature: 'change-move-in',
      answer: (request) => adapter.withdrawMoveIn(namedKey(request)),
    },
  ];
}
