import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyCompressOptions } from '@fastify/compress';

const ENCODINGS: ('br' | 'gzip')[] = ['br', 'gzip'];
const brotliAt = (quality: number) => ({ params: { [constants.BROTLI_PARAM_QUALITY]: quality } });

/** For answers made for one request. The lowest levels cost half as much, and a page grows by 8%. */
export const COMPRESSION: FastifyCompressOptions = {
  encodings: ENCODINGS,
  globalDecompression: false,
  // A stream for each answer costs more than the compression does, and holds memory.
  syncThreshold: 64 * 1024,
  brotliOptions: brotliAt(1),
  zlibOptions: { level: 1 },
};

const COMPRESS = { br: (bytes: Buffer) => brotliCompressSync(bytes, brotliAt(1)), gzip: gzipSync };

/** Bytes that many requests are answered with, so they are compressed once and not for each. */
export class SharedBytes {
  private readonly compressed: { br?: Buffer; gzip?: Buffer } = {};

  constructor(private readonly plain: Buffer) {}

  encodedFor(acceptEncoding = '') {
    const encoding = negotiate(acceptEncoding, ENCODINGS);
    if (!encoding) return { bytes: this.plain };
    return { encoding, bytes: (this.compressed[encoding] ??= COMPRESS[encoding](this.plain)) };
  }
}
