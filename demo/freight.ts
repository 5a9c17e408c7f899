import type { NewJob } from "@tjd/core/contracts/jobs";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import type { Cargo } from "./pictures/load";
import { YARDS, type Yard } from "./roads";

export interface Freight {
  customer: string;
  from: Yard;
  to: Yard;
  load: string;
  cargo: Cargo;
  items: number;
  weightKg: number;
  receiver: string;
  instructions?: string;
}

const { rocklea, port, eagleFarm, northLakes, caboolture, kundaPark } = YARDS;
const { yatala, molendinar, wacol, bundamba, gatton, toowoomba } = YARDS;

// prettier-ignore
export const FREIGHT = {
  pavers: { customer: "Redland Landscape Supplies", from: wacol, to: northLakes, load: "6 pallets of pavers", cargo: "bricks", items: 6, weightKg: 7_200, receiver: "Shane Doyle", instructions: "Forklift on site until 15:00." },
  groceries: { customer: "Sunstate Grocers", from: rocklea, to: kundaPark, load: "12 pallets of dry groceries", cargo: "cartons", items: 12, weightKg: 7_850, receiver: "Mei Lin Chong", instructions: "Dock 4. Ring 30 minutes out." },
  timber: { customer: "Glasshouse Timber & Truss", from: caboolture, to: yatala, load: "8 packs of framing pine", cargo: "timber", items: 8, weightKg: 8_400, receiver: "Darren Pike" },
  whitegoods: { customer: "Coastline Appliances", from: port, to: molendinar, load: "10 pallets of whitegoods", cargo: "cartons", items: 10, weightKg: 4_300, receiver: "Alisha Kaur", instructions: "Keep upright. Do not top-load." },
  oil: { customer: "Bremer Valley Food Co", from: eagleFarm, to: bundamba, load: "24 drums of canola oil", cargo: "drums", items: 24, weightKg: 4_900, receiver: "Trần Thị Ánh" },
  blocks: { customer: "Kestrel Constructions", from: rocklea, to: yatala, load: "7 pallets of concrete blocks", cargo: "bricks", items: 7, weightKg: 8_750, receiver: "Paul Vella", instructions: "Hard hat and boots. Sign in at the site office." },
  packaging: { customer: "Lockyer Valley Fruit and Vegetable Growers' Co-operative Association Ltd", from: wacol, to: gatton, load: "14 pallets of flat produce cartons", cargo: "cartons", items: 14, weightKg: 5_600, receiver: "Bev Schultz" },
  paper: { customer: "Northside Print Works", from: rocklea, to: eagleFarm, load: "5 pallets of paper", cargo: "cartons", items: 5, weightKg: 3_400, receiver: "Owen Price" },
  molasses: { customer: "Downs Rural Supplies", from: port, to: toowoomba, load: "32 drums of molasses", cargo: "drums", items: 32, weightKg: 9_100, receiver: "Col Hartwig" },
  flour: { customer: "Range Mills", from: toowoomba, to: rocklea, load: "9 pallets of bakers' flour", cargo: "cartons", items: 9, weightKg: 9_000, receiver: "Nadia Haddad" },
} satisfies Record<string, Freight>;

/** A booking whose window opens on the half hour before `startAt`. */
export function booking(freight: Freight, startAt: number, workMinutes: number): NewJob {
  const place = ({ address, lat, lng }: Yard): NewJob["pickup"] => ({ address, lat, lng });
  const opens = startAt - (startAt % (30 * MINUTE));
  return {
    customer: freight.customer,
    reference: `PO-${String(opens / MINUTE + freight.weightKg).slice(-5)}`,
    pickup: place(freight.from),
    drop: place(freight.to),
    dropContactName: freight.receiver,
    dropContactPhone: "07 5550 0142",
    windowStart: iso(opens),
    windowEnd: iso(opens + (Math.ceil(workMinutes / 60) + 2) * HOUR),
    plannedStart: iso(startAt),
    workMinutes,
    loadDesc: freight.load,
    weightKg: freight.weightKg,
    expectedItemCount: freight.items,
    instructions: freight.instructions,
    pricingNotes: `$${workMinutes * 3} plus fuel levy and GST`,
  };
}
