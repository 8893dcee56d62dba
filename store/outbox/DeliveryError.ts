const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** The server's answer to a failed upload or send. */
export class DeliveryError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Delivery failed with status ${status} and code ${code}`);
  }

  /** Whether sending the same message again cannot succeed. */
  get isPermanent(): boolean {
    return (
      this.status >= 400 && this.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(this.status)
    );
  }
}
