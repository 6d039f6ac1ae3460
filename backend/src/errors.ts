import type { Refusal } from '@kitchen/core';

/** A call that the rules turn down. The caller is sent `refusal`, and nothing is changed. */
export class Refused extends Error {
  constructor(
    readonly refusal: Refusal,
    readonly retryAfterSeconds?: number,
  ) {
    super(refusal.message);
  }
}

export function refused(code: Refusal['code'], message: string): Refused {
  return new Refused({ code, message });
}

export function notFound(thing: string): Refused {
  return refused('not_found', `${thing} not found`);
}

/** Something that whoever runs the server can put right. It is printed as one line. */
export class OperatorError extends Error {}

export type ReportFailure = (doing: string, error: unknown) => void;

/** Logs the stack alone: a database error's other fields can quote a row, tokens and all. */
export function failureReporter(log: (line: string) => void): ReportFailure {
  return (doing, error) => {
    const detail = error instanceof Error ? error.stack : String(error);
    log(`${new Date().toISOString()} ${doing} failed: ${detail}`);
  };
}
