import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

/** Security headers, and a policy under which a page runs only our code and calls only us. */
export async function securePages(
  pages: FastifyInstance,
  webFolder: string,
  { publicUrl }: Settings,
) {
  // The map's frame inherits this policy, and its one script is inline.
  const hashes = await readFile(join(webFolder, 'script-hashes.json'), 'utf8');
  const isTls = publicUrl?.startsWith('https:') === true;
  // Older Safari does not count a WebSocket to its own host as 'self'.
  const socketOrigin = publicUrl ? [publicUrl.replace(/^http/, 'ws')] : [];

  await pages.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...(JSON.parse(hashes) as string[])],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'data:'],
        // A picked photo is read back from its blob: URL to be uploaded.
        connectSrc: [SELF, 'blob:', ...socketOrigin],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    xFrameOptions: { action: 'deny' },
    // The operator's other subdomains are not ours to bind.
    strictTransportSecurity: isTls && { includeSubDomains: false },
    // On plain HTTP, browsers ignore these two and log an error.
    crossOriginOpenerPolicy: isTls,
    originAgentCluster: isTls,
  });
}
