import type { AnswerResult } from "../checklists/answers";
import { numberParser, type NumberRule } from "../fields/numbers";
import { clean, problem, type Parsed } from "../fields/parsed";

/** The classes and divisions of the Australian Dangerous Goods Code. */
export const GOODS_CLASSES = [
  "1",
  "2.1",
  "2.2",
  "2.3",
  "3",
  "4.1",
  "4.2",
  "4.3",
  "5.1",
  "5.2",
  "6.1",
  "6.2",
  "7",
  "8",
  "9",
] as const;
type GoodsClass = (typeof GOODS_CLASSES)[number];

export const GOODS_CHECKS = ["placards", "segregation", "document"] as const;
export type GoodsCheck = (typeof GOODS_CHECKS)[number];

export const GOODS_UNITS = ["L", "kg"] as const;

export interface GoodsDetails {
  unNumber: string;
  goodsClass: GoodsClass;
  quantity: number;
  unit: (typeof GOODS_UNITS)[number];
  /** Any one receptacle holds over 500 L or kg, which needs a licensed driver and vehicle. */
  largeReceptacle: boolean;
  checks: Record<GoodsCheck, AnswerResult>;
}

/** "UN 1203", "un1203" and "1203" all give "1203". */
export function parseUnNumber(typed: string): Parsed<string> {
  const digits = /^(?:UN)?[\s-]*(\d{4})$/i.exec(typed.trim())?.[1];
  return digits ? clean(digits) : problem("Enter the four digits, such as 1203");
}

export const GOODS_QUANTITY: NumberRule = { above: 0, max: 1_000_000 };
export const parseGoodsQuantity = numberParser(GOODS_QUANTITY);
