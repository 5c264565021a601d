// Writes the smallest useful .osm.pbf. The field numbers are those of OpenStreetMap's osmformat.proto.
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

export interface Way {
  tags: Record<string, string>;
  points: { lat: number; lng: number }[];
}

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, content: Uint8Array) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values: number[]) => values.map((value, at) => value - (values[at - 1] ?? 0));

/** An extract of these ways. Like many real ones, it may lack the bounding box in its header. */
export function osmExtract(ways: Way[], { withBounds = true } = {}) {
  const points = ways.flatMap((way) => way.points);
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const strings = ['', ...ways.flatMap(({ tags }) => Object.entries(tags).flat())];
  const indexes = (texts: string[]) => texts.map((text) => strings.indexOf(text));
  const idsOf = (some: Way['points']) => deltas(some.map((point) => points.indexOf(point) + 1));

  const bounds = message((pbf) =>
    [Math.min(...lngs), Math.max(...lngs), Math.max(...lats), Math.min(...lats)].forEach(
      (degrees, at) => pbf.writeSVarintField(at + 1, Math.round(degrees * 1e9)),
    ),
  );
  const header = message((pbf) => {
    if (withBounds) pbf.writeBytesField(1, bounds);
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
  });
  const nodes = message((pbf) => {
    pbf.writePackedSVarint(1, idsOf(points));
    pbf.writePackedSVarint(8, deltas(lats.map((lat) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(lngs.map((lng) => Math.round(lng * 1e7))));
  });
  const wayMessages = ways.map((way, at) =>
    message((pbf) => {
      pbf.writeVarintField(1, at + 1);
      pbf.writePackedVarint(2, indexes(Object.keys(way.tags)));
      pbf.writePackedVarint(3, indexes(Object.values(way.tags)));
      pbf.writePackedSVarint(8, idsOf(way.points));
    }),
  );
  const dataBlock = (groupField: number, members: Uint8Array[]) => {
    const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
    const group = message((pbf) => members.forEach((one) => pbf.writeBytesField(groupField, one)));
    const block = message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
    return fileBlock('OSMData', block);
  };
  return Buffer.concat([
    fileBlock('OSMHeader', header),
    dataBlock(2, [nodes]),
    dataBlock(3, wayMessages),
  ]);
}

/** A short street that runs through a place. */
export const streetAt = ({ lat, lng }: Way['points'][number], name: string): Way => ({
  tags: { highway: 'residential', name },
  points: [
    { lat: lat - 0.001, lng: lng - 0.003 },
    { lat: lat + 0.001, lng: lng + 0.003 },
  ],
});
