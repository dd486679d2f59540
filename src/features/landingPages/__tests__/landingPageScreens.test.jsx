import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';

const PUBLISHED_PAGE = {
  title: 'Spring offer',
  slug: 'spring-offer',
  content: '',
  fields: ['email'],
  thankYouText: '',
  published: true,
  views: 40,
  submissions: 5,
  conversionRate: 0.125,
  url: 'https://crm.example.com/p/acme/spring-offer',
};

async function renderPublishedPage(screenName, role = 'marketer') {
  const workspace = await createTestWorkspace({ role });
  const { id } = workspace.saveRecord('landing-pages', PUBLISHED_PAGE);
  const app = await renderScreen(workspace, screenName, { id });
  return { ...workspace, ...app };
}

describe('a new page', () => {
  let workspace;

  beforeEach(async () => {
    workspace = await createTestWorkspace({ role: 'marketer' });
    workspace.saveRecord('landing-pages', PUBLISHED_PAGE);
    await renderScreen(workspace, 'LandingPageForm');
    await fillField('Title', 'Open day');
  });

  test('gets a slug from its title', () => {
    expect(screen.getByLabelText('Page address')).toHaveDisplayValue('open-day');
  });

  test('keeps a typed slug when its title changes', async () => {
    await fillField('Page address', 'visit');

    await fillField('Title', 'Open day 2027');

    expect(screen.getByLabelText('Page address')).toHaveDisplayValue('visit');
  });

  test('clears the error of a missing title when one is typed', async () => {
    await fillField('Title', '');
    await pressButton('Save draft');
    await screen.findByText('This can’t be empty.');

    await fillField('Title', 'Open day');

    await waitFor(() => expect(screen.queryByText('This can’t be empty.')).toBeNull());
  });

  test.each(['ab', 'Open-Day', 'a'.repeat(61)])('refuses the slug "%s"', async (slug) => {
    await fillField('Page address', slug);

    await pressButton('Save draft');

    expect(
      await screen.findByText('Use 3–60 lowercase letters, digits or hyphens.'),
    ).toBeOnTheScreen();
  });

  test("asks before it publishes a layout's example prices", async () => {
    await pressControl('radio', 'Prices');

    await pressButton('Publish');

    expect(await screen.findByText(/“Team Up to ten 99”/)).toBeOnTheScreen();
    expect(workspace.listSentPayloads()).toEqual([]);
  });

  test('refuses the slug of another page', async () => {
    await fillField('Page address', 'spring-offer');

    await pressButton('Save draft');

    expect(await screen.findByText(/already uses this address/)).toBeOnTheScreen();
    expect(workspace.listOutboxItems()).toEqual([]);
  });
});

test('refuses a form that cannot identify a lead', async () => {
  await renderPublishedPage('LandingPageForm');
  await pressControl('checkbox', 'Message');
  await pressControl('checkbox', 'Email');

  await pressButton('Save changes');

  expect(await screen.findByText(/^The form needs a name/)).toBeOnTheScreen();
});

test('saves form fields in the order of their chips', async () => {
  const workspace = await renderPublishedPage('LandingPageForm');
  await pressControl('checkbox', 'First name');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(workspace.listRecords('landing-pages')[0].fields).toEqual(['firstName', 'email']),
  );
});

test('shares the address of a published page', async () => {
  const { platform } = await renderPublishedPage('LandingPageDetail');

  await pressButton('Share');

  expect(platform.files.shareLink).toHaveBeenCalledWith({
    title: 'Spring offer',
    url: PUBLISHED_PAGE.url,
  });
});

test('does not delete a published page while offline', async () => {
  const { server, syncNow } = await renderPublishedPage('LandingPageDetail');
  server.faults.setReachable(false);
  await syncNow();

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: /^Delete/ })).toBeDisabled();
});

test('offers a manager no action that changes a page', async () => {
  await renderPublishedPage('LandingPageDetail', 'manager');

  expect(await screen.findByText(insertBreakOpportunities(PUBLISHED_PAGE.url))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit page|More actions/ })).toBeNull();
});

test('names the campaigns and posts that link to a page before it is unpublished', async () => {
  const workspace = await createTestWorkspace({ role: 'marketer' });
  const { id } = workspace.saveRecord('landing-pages', PUBLISHED_PAGE);
  const pageUrl = `https://crm.example.com/p/${workspace.workspace.slug}/spring-offer`;
  workspace.saveRecord('campaigns', { name: 'March', state: 'sent', body: `[See](${pageUrl})` });
  workspace.saveRecord('campaigns', { name: 'April', state: 'sent', body: `${pageUrl}-2` });
  workspace.saveRecord('social-posts', {
    body: 'Save 15%',
    status: 'published',
    landingPageId: id,
  });
  await renderScreen(workspace, 'LandingPageDetail', { id });

  await pressButton('More actions');
  await pressButton('Unpublish');

  expect(await screen.findByText(/^Campaign: March\s[^:]+: Save 15%$/)).toBeOnTheScreen();
});

test('tells a marketer that the form of a published page is off', async () => {
  const workspace = await createTestWorkspace({ role: 'marketer' });
  const { id } = workspace.saveRecord('landing-pages', { ...PUBLISHED_PAGE, isFormEnabled: false });

  await renderScreen(workspace, 'LandingPageDetail', { id });

  expect(await screen.findByText('Form off')).toBeOnTheScreen();
  expect(screen.getByText(/An admin can switch it on/)).toBeOnTheScreen();
});

test('completes a privacy link that is typed without its scheme', async () => {
  const workspace = await renderPublishedPage('LandingPageForm');
  await fillField('Privacy policy link', 'acme.example/privacy');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      { privacyUrl: 'https://acme.example/privacy' },
    ]),
  );
});
