import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

test.each([
  ['Tasks', /^Tasks /, /\/exports\/activities\?assigneeId=.+&done=false&kind=task/],
  ['Suppressions', /^Suppression list /, /\/exports\/suppressions/],
  ['LandingPages', /^Landing pages /, /\/exports\/landing-pages/],
  ['SocialPosts', /^Social posts /, /\/exports\/social-posts/],
  ['SurveyAnswers', /^Survey answers /, /\/exports\/surveys\?answeredFrom=/],
])(
  '%s exports a file that is named after the list',
  async (screenName, namePattern, urlPattern) => {
    const workspace = await createTestWorkspace();
    await renderScreen(workspace, screenName);

    await pressButton('More actions');
    await pressButton(/^Export as CSV/);

    await waitFor(() =>
      expect(workspace.platform.files.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({
          fileName: expect.stringMatching(namePattern),
          url: expect.stringMatching(urlPattern),
        }),
      ),
    );
  },
);

test('hides the menu from a role that cannot export', async () => {
  await renderScreen(await createTestWorkspace({ role: 'marketer' }), 'Suppressions');

  expect(await screen.findByText('Suppression list')).toBeOnTheScreen();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});
