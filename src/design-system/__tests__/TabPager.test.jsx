import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { initializeTranslations } from '../../i18n';
import { PlatformContext } from '../../platform/PlatformContext';
import { TabPager } from '../components/TabPager';

const TABS = [
  { key: 'new', label: 'New' },
  { key: 'open', label: 'Open' },
];

function StatefulPager() {
  const [selectedKey, setSelectedKey] = useState('new');
  return (
    <TabPager
      tabs={TABS}
      selectedKey={selectedKey}
      onSelect={setSelectedKey}
      renderPage={() => null}
    />
  );
}

/** Returns the native pager's `setPage`. */
function renderPager() {
  const setPage = jest.fn();

  function PagerView({ ref, onPageSelected }) {
    useImperativeHandle(ref, () => ({ setPage }));
    return <View testID="pager" onPageSelected={onPageSelected} />;
  }

  render(
    <PlatformContext value={{ components: { PagerView } }}>
      <StatefulPager />
    </PlatformContext>,
  );
  return setPage;
}

beforeAll(() => initializeTranslations([]));

test('moves the pager to a pressed tab', () => {
  const setPage = renderPager();

  fireEvent.press(screen.getByRole('tab', { name: 'Open' }));

  expect(setPage.mock.calls).toEqual([[1]]);
});

test('does not move the pager after a swipe', () => {
  const setPage = renderPager();

  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 1 } });

  expect(screen.getByRole('tab', { name: 'Open' })).toBeSelected();
  expect(setPage).not.toHaveBeenCalled();
});

test('gives VoiceOver the position of a tab', () => {
  renderPager();

  expect(screen.getByRole('tab', { name: 'Open' })).toHaveAccessibilityValue({
    text: 'Tab, 2 of 2',
  });
});
