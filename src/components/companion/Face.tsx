import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { CompanionMood } from './moods';
import { StrokedPath } from './StrokedPath';

const FACE_COLOR = '#14335C';
const EYE_DISTANCE = 26;

function OpenEyes({ x, y, radius }: { x: number; y: number; radius: number }) {
  return [x, x + EYE_DISTANCE].map((centerX) => (
    <G key={centerX}>
      <Ellipse cx={centerX} cy={y} rx={radius} ry={radius * 1.28} fill={FACE_COLOR} />
      <Circle cx={centerX + 1.7} cy={y - 2.6} r={radius * 0.42} fill="#FFFFFF" />
      <Circle cx={centerX - 1.6} cy={y + 2.8} r={0.95} fill="#FFFFFF" opacity={0.8} />
    </G>
  ));
}

export function Eyes({ mood }: { mood: CompanionMood }) {
  switch (mood) {
    case 'idle':
      return <OpenEyes x={47} y={69} radius={5} />;
    case 'excited':
      return <OpenEyes x={47} y={68} radius={5.7} />;
    case 'thinking':
      return (
        <>
          <OpenEyes x={49.5} y={67} radius={5} />
          <StrokedPath d="M70 56q5-3 10 0" color={FACE_COLOR} width={2} />
        </>
      );
    case 'celebrating':
      return (
        <StrokedPath d="M41.5 71q5.5-8 11 0M67.5 71q5.5-8 11 0" color={FACE_COLOR} width={3} />
      );
    case 'sleeping':
      return (
        <StrokedPath d="M41.5 69q5.5 6 11 0M67.5 69q5.5 6 11 0" color={FACE_COLOR} width={2.6} />
      );
  }
}

export function Mouth({ mood }: { mood: CompanionMood }) {
  switch (mood) {
    case 'idle':
      return <StrokedPath d="M53.5 80.5q6.5 7 13 0" color={FACE_COLOR} width={2.6} />;
    case 'thinking':
      return <StrokedPath d="M56 83.5q5-2 10-.5" color={FACE_COLOR} width={2.6} />;
    case 'sleeping':
      return <Ellipse cx={60} cy={84} rx={2.8} ry={3.2} fill={FACE_COLOR} />;
    case 'excited':
    case 'celebrating':
      return (
        <>
          <Path
            d="M51.5 79.5h17c0 7.5-4 11-8.5 11s-8.5-3.5-8.5-11Z"
            fill={FACE_COLOR}
            stroke={FACE_COLOR}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path d="M54.5 87.5q5.5-5 11 0-2.5 2.8-5.5 2.8t-5.5-2.8Z" fill="#FF8FA0" />
        </>
      );
  }
}
