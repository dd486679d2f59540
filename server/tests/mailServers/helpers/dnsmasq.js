import { startDaemon } from './daemons.js';

/** Starts dnsmasq on loopback. It has no upstream server, so every other name does not exist. */
export async function startDnsmasq(port) {
  const commandArguments = [
    '--keep-in-foreground',
    '--conf-file=/dev/null',
    '--pid-file=',
    '--no-resolv',
    '--no-hosts',
    '--local=/#/',
    '--bind-interfaces',
    '--listen-address=127.0.0.1',
    `--port=${port}`,
  ];
  const startProcess = () => startDaemon('/usr/sbin/dnsmasq', commandArguments, port);
  let stopProcess = await startProcess();

  return {
    /** dnsmasq reads records only when it starts. */
    async publishTextRecords(records) {
      commandArguments.push(...records.map(({ name, value }) => `--txt-record=${name},${value}`));
      await stopProcess();
      stopProcess = await startProcess();
    },
    stopServer: () => stopProcess(),
  };
}
