import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import * as ROUTES from '../../../core/routes';

/** The signed-in admin has a row too. */
async function renderTargets(repCount) {
  const workspace = await createTestWorkspace();
  for (let number = 101; number <= 100 + repCount; number += 1) {
    workspace.saveRecord('members', { displayName: `Rep ${number}`, role: 'rep', active: true });
  }
  await renderScreen(workspace, ROUTES.TARGETS);
  await screen.findByText('Rep 101');
}

function searchMembers(searchText) {
  fireEvent.changeText(screen.getByPlaceholderText('Search'), searchText);
}

test('has no search for a small team', async () => {
  await renderTargets(11);

  expect(screen.queryByPlaceholderText('Search')).toBeNull();
});

test('renders one page of a large team, above the total', async () => {
  await renderTargets(40);

  expect(screen.getAllByText('Set target')).toHaveLength(12);
  expect(screen.getByText('Whole team')).toBeOnTheScreen();
});

test('adds a page on request', async () => {
  await renderTargets(40);

  await pressButton('Show more (29 left)');

  expect(screen.getAllByText('Set target')).toHaveLength(24);
});

test('finds a member past the first page', async () => {
  await renderTargets(40);

  searchMembers('rep 140');

  expect(screen.getByText('Rep 140')).toBeOnTheScreen();
  expect(screen.getAllByText('Set target')).toHaveLength(1);
});

test('scrolls the focused search field to the top, above the keyboard', async () => {
  await renderTargets(12);
  View.prototype.measureInWindow.mockImplementationOnce((onResult) => onResult(0, 400));
  View.prototype.measureLayout.mockImplementationOnce((_parent, onResult) => onResult(0, 280));

  fireEvent(screen.getByPlaceholderText('Search'), 'focus');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 280 }));
});

test('says when no member matches', async () => {
  await renderTargets(12);

  searchMembers('Zora');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});
