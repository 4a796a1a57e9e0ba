/**
 * A failed request. `reason` is `unreachable` or the reason of a `ScanFailure`.
 * It holds no reference to the request, whose headers contain the device ID.
 */
export class ApiError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.reason = reason;
    this.status = details.status ?? null;
    this.zone = details.zone ?? null;
    this.rejectionReason = details.rejectionReason ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}
