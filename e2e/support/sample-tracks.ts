import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { KMH_PER_METRE_A_SECOND } from "@tjd/core/gps/geometry";
import { readPoint, type GpsPoint } from "@tjd/core/gps/point";

const FOLDER = fileURLToPath(new URL("../../../shared/samples/gps/", import.meta.url));
const KMH_PER_KNOT = 1.852;

export const hasSampleTracks = existsSync(FOLDER);
export const NO_SAMPLE_TRACKS = "../shared/samples/gps is not beside this checkout";

/** NMEA writes 27°34.3′ S as "2734.3" and "S". */
function readDegrees(text = "", hemisphere = ""): number {
  const degrees = Math.floor(Number(text) / 100) + (Number(text) % 100) / 60;
  return /[SW]/.test(hemisphere) ? -degrees : degrees;
}

function readNmea(text: string): GpsPoint[] {
  return text
    .split("\n")
    .map((line) => line.split(","))
    .filter(([sentence, , status]) => sentence === "$GPRMC" && status === "A")
    .map(([, time = "", , lat, northSouth, lng, eastWest, knots, , date = ""]) =>
      readPoint({
        at: `${date}${time}`.replace(/^(..)(..)(..)(..)(..)(.+)$/, "20$3-$2-$1T$4:$5:$6Z"),
        lat: readDegrees(lat, northSouth),
        lng: readDegrees(lng, eastWest),
        speedKmh: Number(knots) * KMH_PER_KNOT,
      }),
    );
}

function readGpx(text: string): GpsPoint[] {
  return [...text.matchAll(/<trkpt lat="(.+?)" lon="(.+?)">(.*?)<\/trkpt>/gs)].map(
    ([, lat, lng, body = ""]) =>
      readPoint({
        at: /<time>(.+?)</.exec(body)?.[1],
        lat: Number(lat),
        lng: Number(lng),
        speedKmh: Number(/<speed>(.+?)</.exec(body)?.[1]) * KMH_PER_METRE_A_SECOND,
      }),
  );
}

/** A recorded track's fixes in file order, re-dated so that the first is at `startAt`. */
export function readSampleTrack(file: string, startAt: number): GpsPoint[] {
  const text = readFileSync(FOLDER + file, "utf8");
  const fixes = file.endsWith(".nmea") ? readNmea(text) : readGpx(text);
  const shift = startAt - (fixes[0]?.at ?? 0);
  return fixes.map((fix) => ({ ...fix, at: fix.at + shift }));
}
