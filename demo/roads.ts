import { metresBetween, pathMetres } from "@tjd/core/gps/geometry";

export interface Spot {
  lat: number;
  lng: number;
}

export interface Yard extends Spot {
  address: string;
  /** The way there from Rocklea. Every road starts there, so together they make a tree. */
  road: Spot[];
}

const AVERAGE_KMH = 68;

/** Extends a road by points written as "lat,lng lat,lng". */
function onFrom(road: Spot[], points: string): Spot[] {
  const spots = points.split(" ").map((point) => point.split(",").map(Number));
  return [...road, ...spots.map(([lat, lng]) => ({ lat: lat!, lng: lng! }))];
}

function yard(address: string, from: Spot[], points: string): Yard {
  const road = onFrom(from, points);
  return { address, road, ...road.at(-1)! };
}

const rocklea = onFrom([], "-27.549,153.003");
const kessels = onFrom(rocklea, "-27.556,153.035 -27.56,153.08");
const gateway = onFrom(kessels, "-27.548,153.12 -27.49,153.118 -27.456,153.108");
const bridge = onFrom(gateway, "-27.433,153.094");
const bruce = onFrom(bridge, "-27.372,153.095 -27.328,153.055 -27.305,153.018 -27.223,153.005");
const caboolture = onFrom(bruce, "-27.15,152.978 -27.08,152.98");
const pacific = onFrom(kessels, "-27.613,153.125 -27.685,153.188 -27.738,153.225");
const ipswich = onFrom(rocklea, "-27.565,152.975 -27.582,152.935");
const dinmore = onFrom(ipswich, "-27.608,152.895 -27.595,152.835");
const warrego = onFrom(dinmore, "-27.575,152.74 -27.555,152.55 -27.565,152.42 -27.543,152.29");

export const YARDS = {
  rocklea: yard("41 Medway St, Rocklea QLD", rocklea, "-27.5405,153.0012"),
  port: yard(
    "Berth 7, Port Dr, Port of Brisbane QLD",
    gateway,
    "-27.442,153.14 -27.415,153.162 -27.383,153.174",
  ),
  eagleFarm: yard("220 Lavarack Ave, Eagle Farm QLD", bridge, "-27.4305,153.0865"),
  northLakes: yard("16 Flinders Pde, North Lakes QLD", bruce, "-27.2185,153.0095"),
  caboolture: yard("9 Henzell Rd, Caboolture QLD", caboolture, "-27.069,152.966"),
  kundaPark: yard(
    "58 Enterprise St, Kunda Park QLD",
    caboolture,
    "-26.9,152.995 -26.77,153.045 -26.69,153 -26.665,153.032",
  ),
  yatala: yard("112 Darlington Dr, Yatala QLD", pacific, "-27.7565,153.2285"),
  molendinar: yard(
    "27 Industrial Ave, Molendinar QLD",
    pacific,
    "-27.79,153.268 -27.865,153.312 -27.965,153.335 -27.974,153.362",
  ),
  wacol: yard("74 Industrial Ave, Wacol QLD", ipswich, "-27.5905,152.9315"),
  bundamba: yard(
    "Gate 3, rear dock, 15 Hoepner Rd, Citiswich Business Park, Bundamba QLD",
    dinmore,
    "-27.5905,152.8145",
  ),
  gatton: yard("130 Eastern Dr, Gatton QLD", warrego, "-27.5535,152.2905"),
  toowoomba: yard(
    "385 Taylor St, Wilsonton QLD",
    warrego,
    "-27.55,152.125 -27.555,152.02 -27.56,151.97 -27.5505,151.9085",
  ),
};

export function routeBetween(from: Yard, to: Yard): Spot[] {
  if (from === to) return [to];
  const fork = from.road.findLastIndex((spot, place) => spot === to.road[place]);
  return [...from.road.slice(fork + 1).reverse(), ...to.road.slice(fork)];
}

export function minutesAlong(route: Spot[]): number {
  return Math.ceil((pathMetres(route) / 1000 / AVERAGE_KMH) * 60);
}

/** The spot that lies a share of the way along, from 0 to 1. */
export function spotAlong(route: Spot[], share: number): Spot {
  let left = pathMetres(route) * share;
  for (const [place, to] of route.slice(1).entries()) {
    const from = route[place]!;
    const part = left / metresBetween(from, to);
    if (part < 1) {
      return {
        lat: from.lat + (to.lat - from.lat) * part,
        lng: from.lng + (to.lng - from.lng) * part,
      };
    }
    left -= metresBetween(from, to);
  }
  const { lat, lng } = route.at(-1)!;
  return { lat, lng };
}
