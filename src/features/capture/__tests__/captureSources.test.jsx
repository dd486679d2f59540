import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const FORM_URL = 'https://crm.example.com/public/forms/a1b2?workspace=acme';

async function renderWebForm(screenName) {
  const workspace = await createTestWorkspace();
  const { id } = workspace.saveRecord('capture-sources', {
    kind: 'web_form',
    name: 'Contact form',
    enabled: true,
    url: FORM_URL,
  });
  const { syncNow } = await renderScreen(workspace, screenName, { id });
  return { workspace, syncNow, copyText: workspace.platform.clipboard.copyText };
}

test('switches a source off', async () => {
  const { workspace, syncNow } = await renderWebForm('CaptureSources');

  await pressControl('switch', 'Accept leads from Contact form');
  await syncNow();

  expect(workspace.listRecords('capture-sources')).toMatchObject([{ enabled: false }]);
});

test('copies the capture email address', async () => {
  const { workspace, copyText } = await renderWebForm('CaptureSources');

  await pressButton(/^Copy address/);

  expect(copyText).toHaveBeenCalledWith(workspace.workspace.captureAddress);
});

test('says that a landing page is not published', async () => {
  const workspace = await createTestWorkspace();
  const source = workspace.saveRecord('capture-sources', { kind: 'landing_page', name: 'Offer' });
  const { syncNow } = await renderScreen(workspace, 'CaptureSources');

  workspace.saveRecord('landing-pages', { id: source.id, title: 'Offer', published: false });
  await syncNow();

  expect(screen.getByText('Not published · No leads so far')).toBeOnTheScreen();
});

test('copies a snippet that posts to the form and has a hidden honeypot', async () => {
  const { copyText } = await renderWebForm('CaptureSourceDetail');

  await pressButton('Copy HTML');

  const [[snippet]] = copyText.mock.calls;
  expect(snippet).toContain(`<form action="${FORM_URL}" method="post"`);
  expect(snippet).toContain('<div hidden><input name="_gotcha"');
});

test('renames a web form', async () => {
  const { workspace, syncNow } = await renderWebForm('CaptureSourceDetail');

  await pressButton('Rename form');
  fireEvent.changeText(screen.getByLabelText('Form name'), 'Quote request');
  await pressButton('Save');
  await syncNow();

  expect(workspace.listRecords('capture-sources')).toMatchObject([{ name: 'Quote request' }]);
});

test('deletes a web form after confirmation', async () => {
  const { workspace, syncNow } = await renderWebForm('CaptureSourceDetail');

  await pressButton('Delete form');
  await pressButton('Delete');
  await syncNow();

  expect(workspace.listRecords('capture-sources')).toEqual([]);
});
