// `metro.config.js` writes these two modules each time Metro starts.

declare module '@generated/mapPage' {
  const page: { html: string };
  export default page;
}

declare module '@generated/mapTiles' {
  import type { TilesFile } from '@citylife/contract/map';

  const bundled: { file: TilesFile | null };
  export default bundled;
}
