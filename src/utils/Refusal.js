/** An error whose message is written for the user. `kind` lets a caller offer the matching cure. */
export class Refusal extends Error {
  constructor(message, kind = "rule") {
    super(message);
    this.kind = kind;
  }
}
