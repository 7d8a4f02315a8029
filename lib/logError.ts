/** Records a failure that the user cannot act on, such as one that is retried in the background. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
