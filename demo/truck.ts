import { impliedKmh, pathMetres } from "@tjd/core/gps/geometry";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import { sendPoints } from "@tjd/server/gps/testing";
import type { Person } from "@tjd/server/testing/person";
import type { Script } from "./player";
import { minutesAlong, routeBetween, spotAlong, type Spot, type Yard } from "./roads";

const LIVE_FIX_EVERY = 10 * SECOND;

/** Where a shift's truck is, and the phone in it that reports so. */
export class Truck {
  metres = 0;

  constructor(
    private readonly driver: Person,
    private readonly shiftId: string,
    private yard: Yard,
    /** When the seeded past ends. Before it fixes go in batches, and after it one by one. */
    private readonly liveFrom: number,
  ) {}

  get position(): Spot & { accuracyM: number } {
    return { lat: this.yard.lat, lng: this.yard.lng, accuracyM: 8 };
  }

  stand(minutes: number): Script {
    return this.follow([this.yard], minutes);
  }

  async *driveTo(yard: Yard): Script {
    const route = routeBetween(this.yard, yard);
    yield* this.follow(route, minutesAlong(route));
    this.metres += pathMetres(route);
    this.yard = yard;
  }

  private async *follow(route: Spot[], minutes: number): Script {
    const start = this.driver.site.now();
    const end = start + minutes * MINUTE;
    const fixAt = (at: number) => ({ at, ...spotAlong(route, (at - start) / (end - start)) });
    let last = fixAt(start);
    while (last.at < end) {
      const isPast = last.at < this.liveFrom;
      const until = Math.min(end, isPast ? this.liveFrom : last.at + LIVE_FIX_EVERY);
      yield until;
      const points = [];
      while (last.at < until) {
        const fix = fixAt(Math.min(until, last.at + MINUTE));
        points.push({ ...fix, speedKmh: Math.round(impliedKmh(last, fix)), accuracyM: 8 });
        last = fix;
      }
      await sendPoints(this.driver, this.shiftId, points);
    }
  }
}
