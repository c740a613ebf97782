import { MOTION } from "@sheaf/core/tokens";
import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";
import { useStableCallback } from "./use-stable-callback";

const EASING = Easing.bezier(...MOTION.easing);

export const ReducedMotionContext = createContext(false);

export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

interface TransitionOptions {
  duration: number;
  /** The value at mount. By default the transition starts at its target. */
  from?: 0 | 1;
  onEnd?: () => void;
}

interface Transition {
  progress: Animated.Value;
  /** Moves from `distance` at progress 0 to 0 at progress 1. With reduced motion it stays at 0. */
  getOffset(distance: number): Animated.AnimatedInterpolation<number>;
}

/** Animates `progress` to 1 while `isOn`, and to 0 otherwise. */
export function useTransition(isOn: boolean, options: TransitionOptions): Transition {
  const isReduced = use(ReducedMotionContext);
  const toValue = isOn ? 1 : 0;
  const duration = isReduced ? MOTION.fade : options.duration;
  const [progress] = useState(() => new Animated.Value(options.from ?? toValue));
  const handleEnd = useStableCallback(({ finished }: Animated.EndResult) => {
    if (finished) options.onEnd?.();
  });
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    const animation = Animated.timing(progress, {
      toValue,
      duration,
      easing: EASING,
      useNativeDriver,
    });
    animation.start(handleEnd);
    return () => animation.stop();
  }, [progress, toValue, duration, handleEnd]);
  return {
    progress,
    getOffset: (distance) =>
      progress.interpolate({ inputRange: [0, 1], outputRange: [isReduced ? 0 : distance, 0] }),
  };
}
