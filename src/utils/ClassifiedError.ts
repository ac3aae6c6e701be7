/** An error whose `reason` selects the text that the user sees. `message` is for developers. */
export abstract class ClassifiedError<Reason extends string> extends Error {
  readonly reason: Reason

  constructor(reason: Reason, message: string) {
    super(message)
    this.reason = reason
  }
}
