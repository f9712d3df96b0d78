import { renderHook } from '@testing-library/react-native';
import { Platform, TextInput, type HostInstance, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useFocusedFieldScroll } from '../useFocusedFieldScroll';

const BOTTOM_MARGIN = 40;

/** Resizes a viewport whose focused input has `inputFrame`, and returns the resulting scroll offsets. */
async function resizeViewport(
  inputFrame: { top: number; height: number },
  viewportHeights: number[],
): Promise<number[]> {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_contentView, onSuccess) => onSuccess(0, inputFrame.top, 300, inputFrame.height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const offsets: number[] = [];
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: ({ y }: { y: number }) => offsets.push(y) };
  const { result } = await renderHook(() => useFocusedFieldScroll(BOTTOM_MARGIN));
  result.current.scrollRef.current = scrollView as unknown as KeyboardAwareScrollViewRef;

  for (const height of viewportHeights) {
    result.current.handleLayout({ nativeEvent: { layout: { height } } } as LayoutChangeEvent);
  }
  return offsets;
}

afterEach(() => jest.restoreAllMocks());

describe('useFocusedFieldScroll', () => {
  it('scrolls to an input that the smaller viewport hides, only on iOS', async () => {
    const offsets = await resizeViewport({ top: 300, height: 50 }, [500, 200]);

    expect(offsets).toEqual(Platform.OS === 'ios' ? [190] : []);
  });

  it('does not scroll for an input that stays visible', async () => {
    expect(await resizeViewport({ top: 20, height: 50 }, [500, 200])).toEqual([]);
  });

  it('does not scroll when the viewport grows', async () => {
    expect(await resizeViewport({ top: 600, height: 50 }, [200, 500])).toEqual([]);
  });
});
