import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** react-native-web's components are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): unknown;
}

function scaleTextStyle(props: TextProps, fontScale: number) {
  if (props.allowFontScaling === false) return props.style;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return [
    props.style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

/** Enlarges text as a phone's text-size setting does. A browser has no such setting. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props, fontScale) }, ref);
  }
}
