import type { Json, JsonObject } from "../blocks";

const MAX_DEPTH = 32;

/** A Y.Map can also hold shared types, bytes and bigints, and nest deeply enough to overflow. */
export function isJson(value: unknown, depth = 0): value is Json {
  if (value === null || typeof value === "string" || typeof value === "boolean") return true;
  if (typeof value === "number") return Number.isFinite(value);
  if (typeof value !== "object" || depth >= MAX_DEPTH) return false;
  if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) return false;
  return Object.values(value).every((child) => isJson(child, depth + 1));
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value) && isJson(value);
}

export function isSameJson(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  return typeof left === "object" && JSON.stringify(left) === JSON.stringify(right);
}
