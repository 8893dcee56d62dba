import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

const ANIMATION_DURATION_MS = 500;

/** Activates the gesture with `start`, updates and ends it with `end`, and finishes animations. */
export async function performGesture(
  testID: string,
  start: Record<string, number> = {},
  end: Record<string, number> = start,
) {
  const gesture = createGestureController(testID);
  await act(async () => {
    gesture.begin(start);
    gesture.activate(start);
    gesture.update(start);
    gesture.update(end);
    gesture.end(end);
  });
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}
