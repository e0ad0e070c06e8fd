import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/metrics';

const PIECE_COUNT = 48;
const PIECE_COLORS = ['#F4C45E', '#63B4F6', '#5EC592', '#FF8FA0', '#B19DF0'];
const MAX_DELAY_MS = 700;
const MIN_FALL_MS = 1_500;
const START_OFFSET = 24;

function getRandomBetween(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function createPieceStyle(index: number, screenWidth: number, screenHeight: number) {
  const drift = getRandomBetween(-70, 70);
  const rotation = `${getRandomBetween(-900, 900)}deg`;
  return {
    left: getRandomBetween(0, screenWidth),
    height: getRandomBetween(7, 14),
    backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
    animationName: {
      from: { transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
      '80%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [{ translateX: drift }, { translateY: screenHeight }, { rotate: rotation }],
      },
    },
    animationDelay: getRandomBetween(0, MAX_DELAY_MS),
    animationDuration: getRandomBetween(MIN_FALL_MS, DURATIONS_MS.celebration - MAX_DELAY_MS),
    animationTimingFunction: 'ease-in' as const,
    animationFillMode: 'forwards' as const,
  };
}

/** Falls once when mounted. It takes no touches. */
export function Confetti() {
  const { width, height } = useWindowDimensions();
  const [pieceStyles] = useState(() =>
    Array.from({ length: PIECE_COUNT }, (_, index) => createPieceStyle(index, width, height)),
  );

  return (
    <View aria-hidden testID="confetti" style={styles.overlay}>
      {pieceStyles.map((pieceStyle, index) => (
        <Animated.View key={index} style={[styles.piece, pieceStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -START_OFFSET, width: 7, borderRadius: 2 },
});
