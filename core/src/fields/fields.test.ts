import { expect, test } from "vitest";
import { parseClock, parseDate } from "./dates";
import { parseAbn, parseCode, parseEmail, parsePhone, parseRego } from "./identifiers";
import { parseOdometerKm, parseWeightKg } from "./numbers";
import { parseCoordinates } from "./position";
import { parseName } from "./text";

test.each([
  [parseWeightKg, ["1250", "1,250", "1 250", "1250 kg", " 1,250KG ", "1.25 t", "1250.0"], 1250],
  [parseOdometerKm, ["412,300", "412300 km", "412\u00a0300"], 412_300],
  [
    parseDate,
    [
      "2027-02-01",
      "1/2/2027",
      "01-02-27",
      "1.2.2027",
      "1 Feb 2027",
      "1st February 2027",
      "Feb 1, 2027",
    ],
    "2027-02-01",
  ],
  [parseClock, ["14:30", "1430", "2.30 pm", "2:30PM"], 870],
  [parseClock, ["12am", "0:00"], 0],
  [parseAbn, ["51824753556", "51 824 753 556", "ABN 51-824-753-556"], "51824753556"],
  [parsePhone, ["0412 345 678", "+61 412 345 678", "+61 (0)412-345-678"], "0412345678"],
  [parseRego, ["xq12ab", " XQ-12 AB"], "XQ12AB"],
  [parseEmail, [" Dana@Example.COM "], "dana@example.com"],
  [parseCode, ["abcd efgh", "ABCD-EFGH", "https://tjd.example/invite/ABCDEFGH"], "ABCDEFGH"],
  [
    parseCoordinates,
    ["-27.47, 153.02", "(-27.47,153.02)", "27.47° S, 153.02° E", "−27.47 153.02"],
    { lat: -27.47, lng: 153.02 },
  ],
  [parseName, ["  Trần  Thị Ánh 🚚 "], "Trần Thị Ánh 🚚"],
])("%o reads %j alike", (parse, spellings, value) => {
  expect(spellings.map(parse)).toEqual(spellings.map(() => ({ ok: true, value })));
});

test.each([
  [parseWeightKg, "1,25", "is unclear"],
  [parseWeightKg, "1.250,5", "is unclear"],
  [parseWeightKg, "0", "greater than 0"],
  [parseWeightKg, "1250 lb", "in kg"],
  [parseOdometerKm, "412.3", "whole number"],
  [parseDate, "12/31/2027", "day first"],
  [parseDate, "29/2/2027", "no such date"],
  [parseDate, "1/2", "such as 31/01/2027"],
  [parseClock, "25:00", "such as 14:30"],
  [parseAbn, "51 824 753 557", "not a valid ABN"],
  [parseCoordinates, "153.02, -27.47", "latitude first"],
  [parseCoordinates, "0, 0", "not a real position"],
  [parseName, "x".repeat(201), "at most 200"],
  [parseName, "half \ud83d", "cannot be stored"],
])("%o refuses %j, naming the cause", (parse, typed, cause) => {
  expect(parse(typed).problem).toContain(cause);
});
