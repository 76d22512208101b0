// Works on plain, lower-case text.
export const LINK =
  /\b(?:[a-z]{2,16}:\/\/|geo: ?|google\.navigation:|www\.|maps\.[a-z]|goo\.gl\/|(?:google|openstreetmap|osm|waze|bing)\.[a-z.]{2,6}\/)\S*/g;

const SHORT_LINK =
  /goo\.gl\/|g\.co\/|maps\.apple\/|osm\.org\/go\/|openstreetmap\.org\/go\/|waze\.com\/ul\/h|w3w\.co|bit\.ly|tinyurl/;
// These put the longitude first, or use a shifted grid, under the same parameter names.
const OTHER_CONVENTION = /^[a-z:/]*[\w.]*\b(yandex|2gis|amap|baidu|mapy)\./;
const NUMBER = String.raw`([+-]?[\d.]+)`;
const parameter = (names) => new RegExp(`[?&#:](?:${names})=(?:loc:|ll\\.)?([^&#(]+)`);

// A pin or a destination comes before the middle of the map view.
const PINS = [
  new RegExp(`.*!3d${NUMBER}!4d${NUMBER}`),
  new RegExp(`[?&]route=(?:[^&#]*;)?${NUMBER},${NUMBER}`),
  new RegExp(`[?&]sp=point\\.${NUMBER}_${NUMBER}`),
  new RegExp(`[?&]q=[^&@]*@${NUMBER},${NUMBER}`),
  parameter("daddr|destination|to"),
  parameter("coordinate|pin|marker"),
  parameter("q|query"),
  /\/maps\/(?:place|search)\/([^/?@]+)/,
  /\/maps\/dir\/(?:[^/@]*\/)*?([^/?@=]+)\/?(?:@|data=|\?|$)/,
];
const VIEWS = [
  new RegExp(`^geo: ?${NUMBER},${NUMBER}(?:[,;?]|$)`),
  parameter("ll|center|viewpoint"),
  new RegExp(`[/]@${NUMBER},${NUMBER}`),
  new RegExp(`[#&]map=[\\d.]+/${NUMBER}/${NUMBER}`),
  new RegExp(`[?&](?:cp|map)=${NUMBER}[~,]${NUMBER}`),
];
// The view of a route lies between its ends, and geo:0,0 only introduces a search.
const VIEW_MISLEADS = /\/dir\/|\/directions|[?&](daddr|destination)=|^geo: ?0(\.0+)?,0(\.0+)?\?/;

// As against the name or address that the same parameter may hold.
const looksLikePair = (text) => /\d[^\d.-].*\d/.test(text) && /[.,°]/.test(text) && !/[a-df-mo-rt-vx-z]/.test(text);

function decode(text) {
  try {
    return decodeURIComponent(text.replaceAll("+", " "));
  } catch {
    return text;
  }
}

function namedPair(link, latName, lonName) {
  const [lat, lon] = [latName, lonName].map((name) => link.match(parameter(name))?.[1]);
  return lat && lon ? `${lat}, ${lon}` : undefined;
}

/** The position that a map link carries, found offline. `parseText` reads each piece that might be a coordinate. */
export function parseLink(rawLink, parseText) {
  const link = decode(rawLink).replace(/[.,;!?)>\]]{1,4}$/, "");
  if (SHORT_LINK.test(link)) {
    return { error: "A short link holds no position. Open it in a map app and copy the coordinates from there." };
  }
  if (OTHER_CONVENTION.test(link))
    return { error: "Links from this map cannot be read. Copy the coordinates from it instead." };

  const extract = (pattern) => link.match(pattern)?.slice(1).join(", ");
  const views = VIEW_MISLEADS.test(link)
    ? []
    : [namedPair(link, "lat|latitude", "lon|lng|longitude"), ...VIEWS.map(extract)];
  const piece = [namedPair(link, "mlat", "mlon"), ...PINS.map(extract), ...views].find(
    (candidate) => candidate && looksLikePair(candidate),
  );
  if (!piece) return { error: "This link holds no coordinates. Drop a pin in the map app and copy that instead." };
  // In a link, a comma is never a decimal comma.
  return parseText(piece.replaceAll(",", ", "));
}
