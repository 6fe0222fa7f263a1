/** `corrupt` includes a truncated archive. */
export type ZipErrorCode = 'corrupt' | 'encrypted' | 'unsupported';

export class ZipError extends Error {
  constructor(
    readonly code: ZipErrorCode,
    message: string,
  ) {
    super(message);
  }
}
