/** An expected "no", worded for the owner. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** The form field that the message belongs beside. */
    readonly field?: string,
  ) {
    super(message);
  }
}

/** A refusal that Premium would lift. */
export class PremiumNeeded extends Refusal {}
