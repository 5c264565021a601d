import type { Command } from 'commander';
import { buildMap } from '../modules/map';
import type { Settings } from '../platform';

export function addMapCommand(program: Command, settings: () => Settings) {
  program
    .command('map')
    .description('the town’s street map')
    .command('build <file>')
    .description('turn a district’s OpenStreetMap extract (.osm.pbf) into tiles, with tilemaker')
    .action(async (file: string) => {
      const { path, count, bytes } = await buildMap(file, settings().dataDir);
      console.log(`Wrote ${count} tiles (${Math.ceil(bytes / 1024)} kB) to ${path}`);
      console.log(
        'The server shows them now. To bundle them in a phone build, set MAP_TILES to that path.',
      );
    });
}
