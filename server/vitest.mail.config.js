import { defineConfig } from 'vitest/config';
import { findFreePort } from './tests/helpers/ports.js';
import baseConfig from './vitest.config.js';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['tests/mailServers/*.test.js'],
    exclude: [],
    globalSetup: ['tests/mailServers/helpers/prerequisites.js', baseConfig.test.globalSetup],
    maxWorkers: 1,
    // The server reads DNS_SERVERS before a test starts dnsmasq at this address.
    provide: { dnsAddress: `127.0.0.1:${await findFreePort()}` },
  },
});
