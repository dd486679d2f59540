import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const SIGNATURE_RECORD = {
  purpose: 'signature',
  type: 'TXT',
  name: 'tercet1._domainkey.acme.example',
  value: 'v=DKIM1; k=rsa; p=MIIB/Ij+AN',
  isFound: false,
};

const PENDING_DOMAIN = {
  domain: 'acme.example',
  supportAddress: 'support@acme.example',
  status: 'pending',
  dnsRecords: [SIGNATURE_RECORD],
};

async function renderPendingDomain() {
  const workspace = await createTestWorkspace();
  const sendingDomain = workspace.saveRecord('sending-domains', PENDING_DOMAIN);
  await renderScreen(workspace, 'EmailDomain');
  return { ...workspace, sendingDomain };
}

test('adds a domain and shows its records', async () => {
  const workspace = await createTestWorkspace();
  workspace.server.setResponse('POST /sending-domains', { ...PENDING_DOMAIN, id: randomUUID() });
  await renderScreen(workspace, 'EmailDomain');

  await pressButton('Add your domain');
  fireEvent.changeText(await screen.findByLabelText('Domain'), ' acme.example ');
  await pressButton('Add domain');

  expect(await screen.findByText('tercet1._domainkey')).toBeOnTheScreen();
  expect(workspace.server.listRequests('POST /sending-domains')[0].body).toEqual({
    domain: 'acme.example',
  });
});

test("copies a record's value", async () => {
  const { platform } = await renderPendingDomain();

  await pressButton('Copy the value of the Signature record');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith(SIGNATURE_RECORD.value);
});

test('shares the full names and values with IT', async () => {
  const { platform } = await renderPendingDomain();

  await pressButton('Send to IT');

  expect(platform.files.shareText).toHaveBeenCalledWith({
    title: 'DNS records for acme.example',
    text: expect.stringContaining(
      `Name: ${SIGNATURE_RECORD.name}\nValue: ${SIGNATURE_RECORD.value}`,
    ),
  });
});

test('shows the sender address once a check verifies the domain', async () => {
  const { server, sendingDomain } = await renderPendingDomain();
  server.setResponse(`POST /sending-domains/${sendingDomain.id}/verify`, {
    ...sendingDomain,
    version: sendingDomain.version + 1,
    status: 'verified',
  });

  await pressButton('Check records');

  expect(await screen.findByText('support@acme.example')).toBeOnTheScreen();
});
