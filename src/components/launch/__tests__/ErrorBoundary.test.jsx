import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../../../test/interactions';
import AppProviders from '../AppProviders';
import ErrorBoundary from '../ErrorBoundary';

async function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderAsync(
    <AppProviders>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </AppProviders>,
  );
  return Child;
}

test('shows a recovery screen after a render error', async () => {
  await renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders its children again on a retry', async () => {
  const Child = await renderFailingChild();
  Child.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
