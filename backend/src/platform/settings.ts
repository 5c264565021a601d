import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { DatabaseAddress } from './database';

/** A fault that the operator can mend. The command line prints its message, with no stack. */
export class OperatorError extends Error {}

const httpUrl = z.url({ protocol: /^https?$/ });
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'List the proxies’ addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
);
const gatewayUrl = httpUrl.refine(
  (url) => !/^\w+:\/\/[^/?]*@/.test(url),
  'Put the account in the query: ?username=…&password=…',
);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: httpUrl.transform((url) => new URL(url).origin).optional(),
  SMS_GATEWAY_URL: gatewayUrl.optional(),
  SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(1000),
  TRUST_PROXY: list.pipe(z.array(proxy)).default([]),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list.default([]),
});

export function readSettings(environment: NodeJS.ProcessEnv, isLocal: boolean) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new OperatorError(z.prettifyError(error));
  const dataDir = resolve(env.DATA_DIR ?? (isLocal ? 'data-local' : 'data'));
  const database: DatabaseAddress = env.DATABASE_URL
    ? { url: env.DATABASE_URL }
    : { file: join(dataDir, 'citylife.sqlite') };
  return {
    isLocal,
    port: env.PORT,
    host: env.HOST,
    dataDir,
    mediaDir: join(dataDir, 'media'),
    database,
    publicUrl: env.PUBLIC_URL,
    smsGatewayUrl: env.SMS_GATEWAY_URL,
    smsDailyLimit: env.SMS_DAILY_LIMIT,
    trustedProxies: env.TRUST_PROXY,
    rateLimits: env.RATE_LIMITS === 'on',
    iosAppId: env.IOS_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERT_SHA256,
  };
}

export type Settings = ReturnType<typeof readSettings>;
