import { existsSync } from 'node:fs';

const PATHS_BY_PACKAGE = {
  postfix: '/usr/sbin/postfix',
  'dnsmasq-base': '/usr/sbin/dnsmasq',
  'python3-dkim': '/usr/bin/dkimverify',
};

export function setup() {
  const missingPackages = Object.keys(PATHS_BY_PACKAGE).filter(
    (name) => !existsSync(PATHS_BY_PACKAGE[name]),
  );
  if (missingPackages.length > 0) {
    throw new Error(`The mail server tests need the Debian packages ${missingPackages.join(', ')}`);
  }
  if (process.getuid() !== 0) {
    throw new Error('The mail server tests must run as root, because only root can start Postfix');
  }
}
