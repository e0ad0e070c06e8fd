import { spellOutUnits } from '../../lib/format/rupees';
import { AppText, type AppTextProps } from './AppText';

// The capture group makes `split` put each amount at an odd index.
const RUPEE_AMOUNT = /(₹\d(?:[\d,.]*\d)?(?: (?:L|Cr|lakh|crore)\b)?)/;

/** A sentence with its rupee amounts in bold. */
export function TextWithAmounts({ children, ...textProps }: AppTextProps & { children: string }) {
  return (
    <AppText accessibilityLabel={spellOutUnits(children)} {...textProps}>
      {children.split(RUPEE_AMOUNT).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant={textProps.variant} weight="semibold">
            {/* A no-break space keeps "L" on the line of its number. */}
            {part.replace(' ', '\u00A0')}
          </AppText>
        ),
      )}
    </AppText>
  );
}
