import type {
  Answer,
  AssistRequest,
  CreditBalance,
  CreditsRequest,
  ErrorCode,
  Failure,
} from '@/core/assist/wire';

export interface NoAnswer extends Omit<Failure, 'error'> {
  error: ErrorCode | 'unreachable';
  /** The server's own reply never came, so the request may have been charged. */
  isLost?: boolean;
}

/** The credit server. Failures are values, so these never throw. */
export interface Assistant {
  /** False in a build without a server address. */
  hasServer: boolean;
  credits: (request: CreditsRequest) => Promise<CreditBalance | NoAnswer>;
  assist: (request: AssistRequest, signal?: AbortSignal) => Promise<Answer | NoAnswer>;
}
