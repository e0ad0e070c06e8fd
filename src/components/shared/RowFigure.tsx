import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/colors';
import { AppText, Caption } from './AppText';

interface RowFigureProps {
  value: string;
  caption: string;
  captionColor?: ColorName;
}

/** The amount at the end of a list row, with a line below it. */
export function RowFigure({ value, caption, captionColor = 'captionText' }: RowFigureProps) {
  return (
    <View style={!useLayout().isStacked && { alignItems: 'flex-end', marginLeft: 'auto' }}>
      <AppText isFigure weight="semibold" color="amountText">
        {value}
      </AppText>
      <Caption color={captionColor}>{caption}</Caption>
    </View>
  );
}
