/** The peer sent bytes that are not a valid packet or message. */
export class ProtocolError extends Error {
  override name = "ProtocolError";
}

/** The peer uses another protocol version. */
export class ProtocolVersionError extends ProtocolError {
  override name = "ProtocolVersionError";
}

/** No response arrived, so the unit may or may not have executed the command. */
export class LinkError extends Error {
  override name = "LinkError";
}

/** The unit refused the command and changed nothing. */
export class CommandRejectedError extends Error {
  override name = "CommandRejectedError";

  constructor(readonly code: string) {
    super(`The unit rejected the command with code ${code}`);
  }
}
