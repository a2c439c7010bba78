import { createHmac } from "node:crypto";

const BASE32_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567";
const STEP_MS = 30_000;

/** Returns the RFC 6238 code of `secret`, `stepOffset` steps from now, as an authenticator would. */
export function generateTotp(secret: string, stepOffset = 0): string {
  const bits = [...secret.replaceAll(" ", "")]
    .map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, "0"))
    .join("");
  const key = Buffer.from((bits.match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(Date.now() / STEP_MS) + stepOffset));
  const digest = createHmac("sha1", key).update(counter).digest();
  const truncatedHash = digest.readUInt32BE(digest.readUInt8(digest.length - 1) & 0xf) & 0x7fffffff;
  return String(truncatedHash % 1_000_000).padStart(6, "0");
}
