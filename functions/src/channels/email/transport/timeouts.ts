/** ImapFlow and Nodemailer name these options alike. `socketTimeout` counts inactivity. */
export const SOCKET_TIMEOUTS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 40_000,
};

/**
 * Rejects when `connection` emits an error or `timeoutMs` passes, which also ends a session with a
 * server that sends just enough to defeat `socketTimeout`. The caller closes the connection.
 */
export function runSession<T>(
  connection: { on(event: 'error', listener: (error: Error) => void): unknown },
  timeoutMs: number,
  session: () => Promise<T>,
): Promise<T> {
  let timer: NodeJS.Timeout | undefined;
  return new Promise<T>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Mail session exceeded timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    connection.on('error', reject);
    session().then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
