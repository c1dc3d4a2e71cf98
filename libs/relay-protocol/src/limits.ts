export interface RelayLimits {
  maxRequestBytes: number;
  /** Ciphertext per page. A page holds at least one envelope, whatever its size. */
  maxPageBytes: number;
  maxPageEnvelopes: number;
  /** Ciphertext per group, as stored in base64. */
  maxGroupBytes: number;
  /** Per IP address and relay instance. */
  maxRequestsPerMinute: number;
}

export const DEFAULT_RELAY_LIMITS: RelayLimits = {
  maxRequestBytes: 512 * 1024,
  maxPageBytes: 4 * 1024 ** 2,
  maxPageEnvelopes: 500,
  maxGroupBytes: 4 * 1024 ** 3,
  maxRequestsPerMinute: 6000,
};

/** The largest accepted difference between a request's timestamp and the relay's clock. */
export const MAX_TIMESTAMP_SKEW_MS = 24 * 60 * 60 * 1000;
