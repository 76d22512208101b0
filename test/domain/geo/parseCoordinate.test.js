import { array, assert, constantFrom, double, oneof, property, record, string } from "fast-check";
import { formatCoordinate, formatDms, formatPlaceMessage } from "../../../src/domain/geo/formatCoordinate.js";
import { parseCoordinate } from "../../../src/domain/geo/parseCoordinate.js";

const near = (lat, lon, digits = 6) => ({ lat: expect.closeTo(lat, digits), lon: expect.closeTo(lon, digits) });

test.each([
  "-33.5, -70.25",
  "-33.5,-70.25",
  "(−33.5\u00A0–70.25)",
  "\u200E-33,5; -70,25\n",
  "-33,5, -70,25",
  "33.5 S 70.25 W",
  "s33.5 w70.25",
  "70.25W 33.5S",
  "33.5° South, 70.25° West",
  "Longitude: -70.25 Latitude: -33.5",
  '{"lat": -33.5, "lng": -70.25}',
  "“-33.5, -70.25”",
  "33°30’00”S 70°15’00”W",
  "33º30′S,70˚15′W",
  "33 30 00 S 70 15 00 W",
  "33:30:00S 70:15:00W",
  "33-30-00S 070-15-00W",
  "33d30m00sS 70d15m00sW",
  `33 deg 30' 0.00" S, 70 deg 15' 0.00" W`,
  "S 33° 30.000 W 070° 15,000",
  "Meet at -33.5000, -70.2500 at 8:30, gate 2.",
  "Yard - -33.5000, -70.2500 west gate",
  "Gate north 33.5000 S, 70.2500 W - east side",
  "Meet at S 33.5000 W 70.2500 - side gate",
  "Meet at 33.5000 south, 70.2500 west tomorrow",
  "33.5 S - 70.25 W",
  "GPS:-33.5000,-70.2500",
  "📍-33.5, -70.25 (±5 m)",
  "-33.5001, -70.2501 https://maps.google.com/?q=-33.5,-70.25",
  "geo:-33.5,-70.25,520;u=35",
  "geo:0,0?q=-33.5,-70.25(Yard)",
  "Here: https://maps.google.com/?q=-33.5%2C-70.25.",
  "https://www.google.com/maps/place/Yard/@-33.4,-70.1,13z/data=!8m2!3d-33.5!4d-70.25",
  "https://www.google.com/maps/place/33%C2%B030'00.0%22S+70%C2%B015'00.0%22W/@-33.4,-70.1,17z",
  "https://www.google.com/maps/dir/-33.1,-70.1/-33.5,-70.25/@-33.3,-70.2,12z",
  "https://maps.apple.com/?saddr=1.5,2.5&daddr=-33.5,-70.25",
  "https://maps.apple.com/?ll=-33.5,-70.25&q=Dropped%20Pin",
  "https://maps.apple.com/?ll=-33.5,-70.25&q=12%2014",
  "https://www.openstreetmap.org/?mlat=-33.5&mlon=-70.25#map=13/-33.4/-70.1",
  "https://www.waze.com/ul?ll=-33.5%2C-70.25&navigate=yes",
  "https://www.bing.com/maps?cp=-33.5~-70.25&lvl=16",
])("reads %j", (text) => {
  expect(parseCoordinate(text)).toEqual(near(-33.5, -70.25));
});

test("reads two apostrophes as seconds, and keeps the sign of minus zero degrees", () => {
  expect(parseCoordinate("47°12'36''N 008°33'00''E")).toEqual(near(47.21, 8.55));
  expect(parseCoordinate(`51°30'0" -0°30'0"`)).toEqual(near(51.5, -0.5));
});

test.each([
  ["95", "Latitude is out of range"],
  ["10, 181", "Longitude is out of range"],
  ["48.5", "Add the longitude"],
  ["48°61'N 11°E", "Minutes must be less than 60"],
  ["E8 59 60.00", "Did you mean 9°"],
  ["-48.1 S, 11.5 E", "not both"],
  ["48N 11S", "two latitudes"],
  ["12,34,56", "two ways"],
  ["4,104", "two ways"],
  ["28 09.622", "two ways"],
  ["48.14 - 11.57", "minus or a separator"],
  ["Yard – 48.1417, 11.5750", "minus or a separator"],
  ["Site - 48.1417, 11.5750", "minus or a separator"],
  ["- 48.1417, 11.5750", "minus or a separator"],
  ["Lat - 48.1417, Long - 11.5750", "minus or a separator"],
  ["48.1417, 11.5750 (west gate)", "may or may not belong"],
  ["48.1417, 11.5750 w/ ladder", "may or may not belong"],
  ["Block S 48.1417, 11.5750", "may or may not belong"],
  ["Gate south 48.1417, 11.5750\nWest entrance", "may or may not belong"],
  ["Park at 48.2001, 11.6002 then 48.1417, 11.5750 west gate", "may or may not belong"],
  ["48.1417, 11.5750 https://maps.google.com/?q=50.1,8.6", "more than one position"],
  ["48.1374 N 11.5755 O", "Use E or W"],
  ["48.1374, 11.5755 ouest", "N, S, E and W"],
  ["POINT(11.5755 48.1374)", "longitude first"],
  ["From 48.1374, 11.5755 to 48.2001, 11.6002", "more than one position"],
  ["https://maps.app.goo.gl/abc123", "short link"],
  ["geo:0,0?q=High+Street", "no coordinates"],
  ["https://www.google.com/maps/dir/Depot/Yard/@48.15,11.15,12z", "no coordinates"],
  ["Flat 12, 40 Mill Lane", "No coordinate found"],
])("refuses %j", (text, cause) => {
  expect(parseCoordinate(text)).toEqual({ error: expect.stringContaining(cause) });
});

test("never formats 60 seconds", () => {
  expect(formatDms(8.999999)).toBe(`9°00'00.0"`);
});

test("what is formatted or shared parses back", () => {
  const angle = (limit) => double({ min: -limit, max: limit, noNaN: true });
  assert(
    property(record({ lat: angle(90), lon: angle(180) }), constantFrom("dd", "dms"), (point, format) => {
      const expected = near(point.lat, point.lon, 4);
      expect(parseCoordinate(formatCoordinate(point, format))).toEqual(expected);
      expect(parseCoordinate(formatPlaceMessage({ ...point, name: "Plot 12, 4 N" }, format))).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any text gives a position in range or a message", () => {
  const pieces = array(constantFrom(..."0159.,;-+ °'\"nsew:%(", "lat", "geo:", "https://a.b/?q="), { maxLength: 24 });
  assert(
    property(
      oneof(
        string({ unit: "binary" }),
        pieces.map((parts) => parts.join("")),
      ),
      (text) => {
        const { lat, lon, error } = parseCoordinate(text);
        return typeof error === "string" || (Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});

test("a megabyte is refused unread", () => {
  expect(parseCoordinate("1, ".repeat(350_000)).error).toMatch("over 5000 characters");
});
