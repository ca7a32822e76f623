import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreens, setUpApp } from '@/dev/testing/renderApp';
import { fetchSavedItems } from '@/src/api/savedItems';
import { Text } from '@/src/components/atoms/Text';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';

import { PagedList } from './PagedList';

function List() {
  const query = usePagedQuery('saved-items', fetchSavedItems);
  return (
    <PagedList
      query={query}
      renderItem={(item) => <Text>{item.text}</Text>}
      empty={<Text>Empty</Text>}
    />
  );
}

let api;

beforeEach(async () => {
  ({ api } = await setUpApp());
  api.savedItems = [{ id: '1', text: 'First item' }];
});

test('an unreachable server shows the stored list as read-only', async () => {
  await renderScreens({ List });
  await screen.findByText('First item');
  screen.unmount();
  api.isReachable = false;

  await renderScreens({ List });

  expect(await screen.findByText(/read-only/)).toBeOnTheScreen();
  expect(screen.getByText('First item')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  api.isReachable = false;
  await renderScreens({ List });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.isReachable = true;

  fireEvent.press(retryButton);

  expect(await screen.findByText('First item')).toBeOnTheScreen();
});
