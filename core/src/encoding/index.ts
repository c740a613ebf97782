// lib0's base64 functions need Buffer or btoa, which Hermes does not guarantee.
export { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from "base64-js";

/** JSON with sorted keys. Two replicas of one Y.Map can list its keys in different orders. */
export function stringifyCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) => {
    if (typeof child !== "object" || child === null || Array.isArray(child)) return child;
    return Object.fromEntries(
      Object.entries(child).sort(([left], [right]) => (left < right ? -1 : 1)),
    );
  });
}
