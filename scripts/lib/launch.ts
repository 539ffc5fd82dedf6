import { execa, type Options } from 'execa';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts a server, and resolves once it has printed its address. */
export function launch(
  file: string,
  args: string[],
  options: Pick<Options, 'cwd' | 'env' | 'extendEnv'>,
): Promise<RunningServer> {
  const server = execa(file, args, { ...options, all: true, reject: false });
  const stop = async () => {
    server.kill();
    await server;
  };

  return new Promise((resolve, reject) => {
    server.stdout.on('data', (chunk: Buffer) => {
      const url = /http:\/\/\S+:\d+/.exec(String(chunk))?.[0];
      if (url) resolve({ url, stop });
    });
    void server.then(({ all, shortMessage }) =>
      reject(new Error(`The server ended before it was ready.\n${shortMessage ?? ''}\n${all}`)),
    );
  });
}
