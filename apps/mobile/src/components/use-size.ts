import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's last size while it was visible, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };
  return { size, onLayout };
}
