import { Text } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../../src/components/ErrorBoundary';

test('ErrorBoundary replaces a child that throws, and renders it again on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function UnstableChild() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <UnstableChild />
    </ErrorBoundary>,
  );
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
