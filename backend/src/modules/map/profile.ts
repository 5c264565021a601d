// What tilemaker is told to keep of OpenStreetMap. It is text here so that the program is one file.
import { TILE_ZOOMS, type AreaKind, type LineKind } from '@citylife/contract/mapTiles';

const { min, max } = TILE_ZOOMS;
const layer = { minzoom: min, maxzoom: max };
const simplified = { ...layer, simplify_below: max - 1, simplify_level: 0.0001 };

export const TILEMAKER_CONFIG = JSON.stringify({
  layers: { areas: simplified, lines: simplified, places: layer },
  settings: {
    ...layer,
    basezoom: max,
    include_ids: false,
    compress: 'none',
    name: 'Local City Life',
    version: '1',
    description: 'Streets of one district',
  },
});

/** A tag, its values (`*` is any), what they are drawn as, and from which zoom level. */
type Rule<Kind> = [tag: string, values: string, kind: Kind, minZoom: number];

const LINES: Rule<LineKind>[] = [
  ['highway', 'motorway motorway_link trunk trunk_link primary primary_link', 'highway', min],
  ['highway', 'secondary secondary_link tertiary tertiary_link', 'avenue', 9],
  ['highway', 'unclassified road', 'street', 11],
  ['highway', 'residential living_street pedestrian', 'street', 12],
  ['highway', 'service track footway path steps', 'path', max],
  ['railway', 'rail', 'rail', 10],
  ['waterway', 'river', 'stream', 9],
  ['waterway', 'stream canal', 'stream', 13],
];

const AREAS: Rule<AreaKind>[] = [
  ['building', '*', 'building', max],
  ['natural', 'water', 'water', min],
  ['landuse', 'reservoir', 'water', min],
  ['natural', 'wood', 'green', 10],
  ['landuse', 'forest grass cemetery', 'green', 10],
  ['leisure', 'park garden pitch playground', 'green', 12],
  ['landuse', 'residential commercial retail industrial', 'built', 10],
];

const PLACES: Rule<'place'>[] = [
  ['place', 'city town', 'place', min],
  ['place', 'village', 'place', 10],
  ['place', 'suburb quarter neighbourhood hamlet', 'place', 12],
];

const luaRules = (rules: Rule<string>[]) =>
  `{${rules.map(([tag, values, kind, zoom]) => `{"${tag}", " ${values} ", "${kind}", ${zoom}}`).join()}}`;

export const TILEMAKER_PROFILE = `
node_keys = { "place" }
local lines, areas, places = ${luaRules(LINES)}, ${luaRules(AREAS)}, ${luaRules(PLACES)}

-- tilemaker 2 passes an object with methods. tilemaker 3 passes nothing, and has them as globals.
local function call(object, method, ...)
  if object then return object[method](object, ...) end
  return _G[method](...)
end

local function keep(object, layer, rules)
  for _, rule in ipairs(rules) do
    local tag, values, kind, zoom = rule[1], rule[2], rule[3], rule[4]
    local value = call(object, "Find", tag)
    if value ~= "" and (values == " * " or values:find(" " .. value .. " ", 1, true)) then
      call(object, "Layer", layer, layer == "areas")
      call(object, "MinZoom", zoom)
      call(object, "Attribute", "kind", kind)
      local name = call(object, "Find", "name")
      if name ~= "" then call(object, "Attribute", "name", name) end
      return true
    end
  end
end

function init_function() end
function exit_function() end

function node_function(node)
  keep(node, "places", places)
end

function way_function(way)
  if not keep(way, "lines", lines) and call(way, "IsClosed") then keep(way, "areas", areas) end
end
`;
