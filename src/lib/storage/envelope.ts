const CURRENT_FORMAT_VERSION = 1;

/** Half of the 2 MB above which Android stores a value that it can never read back. */
const MAX_VALUE_BYTE_COUNT = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export type DecodeResult =
  { status: 'valid'; data: unknown } | { status: 'corrupt' } | { status: 'newerFormat' };

/** Serializes `data` as `{ formatVersion, data }`. Throws if the result exceeds the size limit. */
export function encodeEnvelope(data: unknown): string {
  const value = JSON.stringify({ formatVersion: CURRENT_FORMAT_VERSION, data });
  const canExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTE_COUNT;
  if (canExceedLimit && new TextEncoder().encode(value).length > MAX_VALUE_BYTE_COUNT) {
    throw new Error(`Encoded value exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
  }
  return value;
}

export function decodeEnvelope(value: string): DecodeResult {
  let envelope: { formatVersion?: unknown; data?: unknown } | null;
  try {
    envelope = JSON.parse(value) as typeof envelope;
  } catch {
    return { status: 'corrupt' };
  }

  const formatVersion = envelope?.formatVersion;
  if (formatVersion === CURRENT_FORMAT_VERSION) return { status: 'valid', data: envelope?.data };
  if (typeof formatVersion === 'number' && formatVersion > CURRENT_FORMAT_VERSION) {
    return { status: 'newerFormat' };
  }
  return { status: 'corrupt' };
}
