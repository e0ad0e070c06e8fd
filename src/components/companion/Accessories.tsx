import { Circle, G, Path } from 'react-native-svg';
import type { CompanionMood } from './moods';
import { StrokedPath } from './StrokedPath';

const THOUGHT_COLOR = '#8DB9EE';

function Coin({ y }: { y: number }) {
  return (
    <G transform={`translate(106 ${y}) rotate(10)`}>
      <Circle r={12} fill="#E9A820" />
      <Circle r={9.4} fill="#FFD35C" />
      <StrokedPath
        d="M-3.8-5h7.6M-3.8-2h7.6M-2.6-5c5.4 0 5.4 6-1 6l5.6 4.6"
        color="#9A6508"
        width={1.5}
      />
    </G>
  );
}

function Sparkle({ x, y, scale }: { x: number; y: number; scale: number }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6Z"
      fill="#F4B93A"
    />
  );
}

export function Accessories({ mood }: { mood: CompanionMood }) {
  switch (mood) {
    case 'idle':
      return <Coin y={60} />;
    case 'excited':
      return (
        <>
          <Coin y={43} />
          <Sparkle x={20} y={36} scale={1} />
        </>
      );
    case 'thinking':
      return (
        <G fill={THOUGHT_COLOR}>
          <Circle cx={93} cy={38} r={2.5} />
          <Circle cx={101} cy={29} r={3.5} />
          <Circle cx={111} cy={18} r={5} />
        </G>
      );
    case 'celebrating':
      return (
        <>
          <Sparkle x={17} y={34} scale={1.3} />
          <Sparkle x={100} y={30} scale={1.6} />
          <Sparkle x={86} y={13} scale={0.8} />
          <Sparkle x={32} y={16} scale={0.7} />
        </>
      );
    case 'sleeping':
      return (
        <StrokedPath d="M88 32h7l-7 8h7M100 14h10l-10 12h10" color={THOUGHT_COLOR} width={2.4} />
      );
  }
}
