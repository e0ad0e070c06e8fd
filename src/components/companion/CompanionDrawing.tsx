import { useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { Accessories } from './Accessories';
import { Eyes, Mouth } from './Face';
import { type CompanionMood, POSES, VIEW_BOX } from './moods';
import { StrokedPath } from './StrokedPath';

const LIMB_COLOR = '#2F78D0';
const BODY_PATH =
  'M66 7c-1.5 13 8 23 17 35 8 10.5 14 20 14 32 0 21-16 34-37 34S23 95 23 74c0-14 8-25 17-37C47 27.5 54 15 62.5 6.5 64.5 4.5 66.3 4.8 66 7Z';

interface CompanionDrawingProps {
  mood: CompanionMood;
  size: number;
  /** False when the eyes are drawn on a layer of their own, to blink. */
  hasEyes?: boolean;
}

/** The companion without motion. */
export function CompanionDrawing({ mood, size, hasEyes = true }: CompanionDrawingProps) {
  const gradientId = useId();
  const { tiltDegrees, armsPath } = POSES[mood];

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.75" y2="1">
          <Stop offset="0" stopColor="#A6DEFF" />
          <Stop offset="0.55" stopColor="#63B4F6" />
          <Stop offset="1" stopColor="#3C8BE3" />
        </LinearGradient>
      </Defs>
      <Ellipse cx={60} cy={115} rx={27} ry={3.5} fill="#14335C" opacity={0.13} />
      <G transform={`rotate(${tiltDegrees} 60 100)`}>
        <Ellipse cx={47} cy={109} rx={9} ry={5} fill={LIMB_COLOR} />
        <Ellipse cx={73} cy={109} rx={9} ry={5} fill={LIMB_COLOR} />
        <StrokedPath d={armsPath} color={LIMB_COLOR} width={7} />
        <Path d={BODY_PATH} fill={`url(#${gradientId})`} />
        <G opacity={0.65}>
          <StrokedPath d="M33 60q3-10 12-21" color="#FFFFFF" width={4} />
          <Circle cx={50} cy={32} r={2.1} fill="#FFFFFF" />
        </G>
        <G fill="#FFA3B5" opacity={0.8}>
          <Ellipse cx={37} cy={80} rx={5.5} ry={3.5} />
          <Ellipse cx={83} cy={80} rx={5.5} ry={3.5} />
        </G>
        {hasEyes && <Eyes mood={mood} />}
        <Mouth mood={mood} />
        <Accessories mood={mood} />
      </G>
    </Svg>
  );
}
