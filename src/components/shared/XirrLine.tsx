import type { SipXirr } from '../../lib/calculations/sipTotals';
import { describeXirr } from '../../lib/format/trackedSip';
import { getChangeColor } from '../../theme/tones';
import { Caption } from './AppText';

export function XirrLine({ xirr }: { xirr: SipXirr }) {
  const { value, note } = describeXirr(xirr);
  return (
    <Caption>
      <Caption
        weight="semibold"
        color={getChangeColor(xirr.status === 'solved' ? xirr.ratePct : 0)}
      >
        XIRR {value}
      </Caption>
      {' · '}
      {note}
    </Caption>
  );
}
