/** A failure to open the journal whose cause is known. `reason` is "keyMissing", "newerVersion" or "noEncryption". */
export class OpenError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = "OpenError";
    this.reason = reason;
  }
}
