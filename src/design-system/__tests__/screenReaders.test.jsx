import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../../../dev/testing/renderApp';
import { chooseOption, pressButton } from '../../../dev/testing/screenActions';
import { listSourceFiles } from '../../../dev/testing/sourceFiles';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { getRequiredMessage } from '../../api/validation';

const SAVE_BUTTON = { name: /^Save/ };

test('hides the screen under an open sheet', async () => {
  await renderScreen(await createTestWorkspace(), 'LeadForm');

  await pressButton(/^Source/);

  expect(screen.queryByRole('button', SAVE_BUTTON)).toBeNull();
});

test('exposes the screen again when the sheet closes', async () => {
  await renderScreen(await createTestWorkspace(), 'LeadForm');
  await pressButton(/^Source/);

  await chooseOption('Email');

  expect(screen.getByRole('button', SAVE_BUTTON)).toBeOnTheScreen();
});

test('announces the error of a field', async () => {
  await renderScreen(await createTestWorkspace(), 'ContactForm');

  await pressButton(SAVE_BUTTON.name);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    getRequiredMessage(),
    { queue: true },
  );
});

test('announces only through useAnnouncement, which respects the app lock', () => {
  const announcingFiles = listSourceFiles('src').filter(({ text }) =>
    /announceForAccessibility|aria-live=|accessibilityLiveRegion/.test(text),
  );

  expect(announcingFiles.map(({ path }) => path)).toEqual([
    expect.stringMatching(/useAnnouncement\.js$/),
  ]);
});
