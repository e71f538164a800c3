import type {
  Answer,
  AssistRequest,
  CreditBalance,
  CreditsRequest,
  ErrorCode,
} from '@/core/assist/wire';

export interface NoAnswer {
  error: ErrorCode | 'unreachable';
  balance?: CreditBalance;
}

/** The credit server. Failures are values, so these never throw. */
export interface Assistant {
  /** False in a build without a server address. */
  hasServer: boolean;
  credits: (request: CreditsRequest) => Promise<CreditBalance | NoAnswer>;
  assist: (request: AssistRequest) => Promise<Answer | NoAnswer>;
}
