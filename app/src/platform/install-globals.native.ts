// Yjs and uuid read `crypto` while they load, and Hermes has none. Import this module first.
import { getRandomValues } from "expo-crypto";

Object.assign(globalThis, { crypto: { getRandomValues } });
