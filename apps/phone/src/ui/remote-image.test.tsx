import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RemoteImage } from './remote-image.tsx';

test('remounts an image that failed offline when the phone reconnects', async () => {
  onlineManager.setOnline(false);
  await render(<RemoteImage testID="cover" source="https://example.com/cover.webp" />);
  const failedImage = screen.getByTestId('cover');
  await fireEvent(failedImage, 'error', { nativeEvent: { error: 'No connection' } });

  await act(() => onlineManager.setOnline(true));

  expect(screen.getByTestId('cover')).not.toBe(failedImage);
});
