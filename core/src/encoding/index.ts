// lib0's base64 functions need Buffer or btoa, which Hermes does not guarantee.
export { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from "base64-js";
