import { useCallback, useState } from 'react';

/** Returns [size, onLayout]. initialSize applies until the element is first laid out. */
export const useElementSize = initialSize => {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen reports zero, which would rearrange it for nothing.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return [size ?? initialSize, onLayout];
};
