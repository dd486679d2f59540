import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { listLayouts, listRemainingSamples } from '../../../core/content/layouts';
import { createMarketingWorkspace } from './campaignFixtures';
import { createSocialWorkspace } from '../../social/__tests__/socialFixtures';

const IMAGE_URL = 'https://crm.example/public/images/van.jpg';

async function renderCampaignEditor(values) {
  const workspace = await createMarketingWorkspace();
  const campaign = workspace.saveCampaign({ body: '', ...values });
  await renderScreen(workspace, 'CampaignForm', { id: campaign.id });
  return { ...workspace, campaign };
}

function stubPhotoUpload({ platform, server }) {
  platform.files.pickPhotos.mockResolvedValue([{ formDataValue: 'photo' }]);
  server.setResponse('POST /images', { url: IMAGE_URL });
}

test('inserts a button whose address was typed without a scheme', async () => {
  await renderCampaignEditor();

  await pressButton('Button');
  await fillField('Button text', 'Order now');
  await fillField('Opens', 'www.acme.com');
  await pressButton('Done');

  expect(
    await screen.findByDisplayValue('[Order now](https://www.acme.com "button")'),
  ).toBeOnTheScreen();
});

test('inserts an uploaded photo', async () => {
  stubPhotoUpload(await renderCampaignEditor());

  await pressButton('Image');
  await pressButton('Choose a photo');
  await screen.findByText('Replace the image');
  await fillField('Description', 'Our van');
  await pressButton('Done');

  expect(await screen.findByDisplayValue(`![Our van](${IMAGE_URL})`)).toBeOnTheScreen();
});

test('edits a button from its row under the message', async () => {
  await renderCampaignEditor({ body: '[Order](https://old.example "button")' });

  await pressButton(/^Order/);
  await fillField('Opens', 'new.example');
  await pressButton('Done');

  expect(
    await screen.findByDisplayValue('[Order](https://new.example "button")'),
  ).toBeOnTheScreen();
});

test('removes an image from its row under the message', async () => {
  await renderCampaignEditor({ body: `![Our van](${IMAGE_URL})\n\nNew routes` });

  await pressButton('Remove Our van');

  expect(await screen.findByDisplayValue('New routes')).toBeOnTheScreen();
});

test('saves an uploaded photo with a post', async () => {
  const workspace = await createSocialWorkspace();
  stubPhotoUpload(workspace);
  await renderScreen(workspace, 'SocialPostForm');

  await fillField('Text', 'Our new van');
  await pressButton('Add an image');
  await pressButton('Choose a photo');
  await screen.findByText('Replace the image');
  await pressButton('Save draft');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([{ imageUrl: IMAGE_URL }]),
  );
});

test('a layout fills the message and keeps a typed subject', async () => {
  await renderCampaignEditor({ subject: 'Spring prices' });

  await chooseOption('Offer');

  expect(await screen.findByDisplayValue(/Hi \{\{firstName\|there\}\},/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Spring prices')).toBeOnTheScreen();
});

test('a layout asks before it replaces typed text', async () => {
  await renderCampaignEditor();
  await fillField('Message', 'My own words');

  await chooseOption('Offer');

  expect(await screen.findByText('Start over with this layout?')).toBeOnTheScreen();
});

test.each(['campaigns', 'landingPages'])(
  'finds every sample in the layouts of %s',
  async (namespace) => {
    await renderCampaignEditor();

    for (const { blocks, values, samples } of listLayouts(namespace)) {
      expect(listRemainingSamples(namespace, [...blocks, ...Object.values(values)])).toEqual(
        samples,
      );
    }
  },
);

test("the confirmation of a send names a layout's remaining example text", async () => {
  await renderCampaignEditor({ body: 'Use the code **SAVE20** by Monday.' });

  await pressButton('Send now');

  expect(await screen.findByText('“SAVE20”')).toBeOnTheScreen();
});

test('refuses to send a button that has no address', async () => {
  await renderCampaignEditor({ body: '[Order](https:// "button")' });

  await pressButton('Send now');

  expect(await screen.findByText(/^“Order” leads nowhere yet/)).toBeOnTheScreen();
});

test('refuses to save a misspelled merge field and names the right one', async () => {
  await renderCampaignEditor({ body: 'Hi {{first_name}}' });

  await pressButton('Save draft');

  expect(
    await screen.findByText('{{first_name}} can’t be filled in. Did you mean {{firstName}}?'),
  ).toBeOnTheScreen();
});

test("shows a colleague's change instead of sending it", async () => {
  const { campaign, saveRecord, listRequestBodies } = await renderCampaignEditor({ body: 'Hello' });
  saveRecord('campaigns', { id: campaign.id, body: 'Unseen text' });

  await pressButton('Send now');
  await pressButton('Send campaign');

  expect(await screen.findByText(/^This changed while you were looking/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Unseen text')).toBeOnTheScreen();
  expect(listRequestBodies(`POST /campaigns/${campaign.id}/send`)).toEqual([]);
});
