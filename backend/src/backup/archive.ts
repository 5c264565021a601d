import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { z } from 'zod';

// A backup is a .tar.gz of, in this order:
//   manifest.json             what it is, and which migrations its rows follow
//   tables/<table>/<n>.json   rows, each table after those that it refers to
//   files/media/…, files/map/…   as in the data folder
//   end.json                  how many entries came before it

export const MANIFEST = 'manifest.json';
export const END = 'end.json';

export const manifestSchema = z.object({
  format: z.literal('citylife-backup-1'),
  createdAt: z.iso.datetime(),
  isLocal: z.boolean(),
  migrations: z.array(z.string()).min(1),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

/** Streams the entries that `fill` adds to a file that only its owner can read. */
export async function writeArchive<Result>(file: string, fill: (add: AddEntry) => Promise<Result>) {
  const pack = tar.pack();
  // Most of the bytes are photos, which do not shrink. Gzip's checksum is what shows damage.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  const written = pipeline(pack, gzip, createWriteStream(file, { mode: 0o600 }));
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) => {
      pack
        .entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  const filled = fill(add);
  const closed = filled.then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  // Whichever side fails, `written` has the first cause.
  await Promise.allSettled([closed, written]);
  await written;
  return filled;
}

/** Hands over each entry in turn. It rejects if the file is cut short or its checksum is wrong. */
export function readArchive(file: string, take: (name: string, content: Buffer) => Promise<void>) {
  const extract = tar.extract();
  let taking = Promise.resolve();
  extract.on('entry', ({ name }, stream, next) => {
    taking = buffer(stream)
      .then((content) => take(name, content))
      .then(() => next(), next);
  });
  return pipeline(createReadStream(file), createGunzip(), extract).finally(() => taking);
}
